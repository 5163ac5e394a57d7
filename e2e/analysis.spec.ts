import { readFileSync } from 'node:fs';
import { deposit, stock } from './support/samples';
import { button, choose, finger, part, radio, rows, sheet, text, tile } from './support/screen';
import { daysAgo, expect, test, TODAY } from './support/stage';

async function exported(page, label) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFileSync(await download.path(), 'utf8');
}

const TRADES = [
  { type: 'buy', date: daysAgo(5), quantity: '50.5', priceCents: 2100 },
  { type: 'dividend', date: daysAgo(2), amountCents: 4500 },
];

test('check 4: 1,000 becoming 1,100 with 50 put in is a day of 4.76%', async ({ page, stage }) => {
  const trades = [{ type: 'deposit', date: TODAY, amountCents: 5000 }];
  const balances = [{ date: daysAgo(1), valueCents: 100_000 }];
  await stage.enter(
    await stage.investorWith(
      deposit({ investedCents: 100_000, startDate: daysAgo(1), balances, trades, balanceCents: 110_000 }),
    ),
  );
  await tile(page, 'Closed periods').click();
  await expect(rows(page)).toContainText('Nov 2026 to datePartial');
  await button(page, /^Nov 2026/).click();
  await expect(sheet(page).getByRole('row').last()).toHaveText('Nov 181,100.0050.00+4.76%');
});

test('Closed periods lists the months and the years', async ({ page, stage }) => {
  await stage.enter(await stage.investorWith(deposit({ startDate: '2025-12-01' })));
  await tile(page, 'Closed periods').click();
  await expect(rows(page).nth(1)).toContainText('Oct 2026');
  await expect(rows(page).nth(1)).not.toContainText('Partial');
  await radio(page, 'Years').click();
  await expect(rows(page)).toContainText(['2026 to date', 'Net flows+R$ 10,000.00']);
});

test('check 9: the statement filtered by a ticker exports the rows shown', async ({ page, stage }) => {
  await stage.enter(
    await stage.investorWith(
      stock({ trades: TRADES }),
      stock({ ticker: 'WXYZ4', startDate: daysAgo(40) }),
      deposit(),
    ),
  );
  await tile(page, 'Stock statement').click();
  await expect(rows(page)).toHaveCount(4);
  await choose(page, 'Ticker', 'ABCD3');
  await expect(rows(page)).toHaveCount(3);
  expect((await exported(page, 'Export CSV')).split('\r\n')).toEqual([
    '\ufeffDate,Type,Ticker,Name,Quantity,Price,Amount,Institution',
    '2026-11-16,"Dividend","ABCD3","Abcd ON",,,45.00,"My broker"',
    '2026-11-13,"Buy","ABCD3","Abcd ON",50.5,21.00,1060.50,"My broker"',
    '2026-11-08,"Buy","ABCD3","Abcd ON",100,20.00,2000.00,"My broker"',
    '',
  ]);
  await choose(page, 'Month', 'Oct 2026');
  await expect(text(page, 'Nothing matches these filters')).toBeVisible();
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('the CSV suits a Brazilian spreadsheet, and a formula stays text', async ({ page, stage }) => {
    await stage.enter(
      await stage.investorWith(
        stock({ name: '=1+1', institutionFreeText: 'Ágora; "SP"', quantity: '1500.5' }),
      ),
    );
    await tile(page, 'Extrato de ações').click();
    expect(await exported(page, 'Exportar CSV')).toContain(
      `08/11/2026;"Compra";"ABCD3";"'=1+1";1500,5;20,00;30010,00;"Ágora; ""SP"""`,
    );
  });
});

test('Strategies and Institutions divide the portfolio, and a row filters Positions', async ({
  page,
  stage,
}) => {
  await stage.enter(
    await stage.investorWith(
      stock({ priceCents: 2500, institutionFreeText: ' MY  bank' }),
      deposit({ balanceCents: 1_000_000 }),
    ),
  );
  await tile(page, 'Institutions').click();
  await expect(rows(page)).toHaveCount(1);
  const whole = await part(page, 'donut').locator('path').boundingBox();
  expect(whole.width).toBeGreaterThan(200);
  expect(whole.height).toBeGreaterThan(200);

  await button(page, 'Back').click();
  await tile(page, 'Strategies').click();
  await expect(rows(page)).toHaveText([
    /Fixed income80\.0% of the portfolioR\$\s10,000\.000\.00%/,
    /Stocks20\.0%.*R\$\s2,500\.00.*\+25\.00%/,
  ]);
  await button(page, /^Stocks/).click();
  await expect(rows(page)).toHaveCount(1);
  await expect(rows(page)).toContainText('ABCD3');
});

test('pulling Home down fetches it again', async ({ page, stage }) => {
  const investor = await stage.investorWith(deposit());
  await stage.enter(investor);
  await expect(part(page, 'total-value')).toHaveText('R$ 10,850.00');
  await investor.post('/holdings', stock());
  const touch = await finger(page);
  await touch.down(200, 120);
  await touch.moveTo(200, 320);
  await touch.up();
  await expect(part(page, 'total-value')).toHaveText('R$ 12,850.00');
});
