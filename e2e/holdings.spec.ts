import { closesFile, deposit, PRICES, stock } from './support/samples';
import {
  button,
  chip,
  choose,
  field,
  fill,
  part,
  radio,
  rows,
  sheet,
  tab,
  text,
  tile,
} from './support/screen';
import { daysAgo, expect, test, TODAY } from './support/stage';

const ABCD = {
  'Ticker (optional)': ' abcd3 ',
  Institution: 'My broker',
  Quantity: '100',
  'Average cost': '20.00',
};

async function startAdding(page, stage, ...entries) {
  const investor = await stage.investorWith(...entries);
  await stage.enter(investor);
  await button(page, 'Add a holding').click();
  return investor;
}

async function startEditing(page, name) {
  await tab(page, 'Positions').click();
  await button(page, new RegExp(`^${name}`)).click();
  await button(page, 'Edit').click();
}

test('check 1: a new account opens on the empty Home', async ({ page, stage }) => {
  await stage.visit('/');
  await button(page, 'Sign up').click();
  await fill(page, { 'E-mail': 'new@example.com', Password: 'a long password' });
  await button(page, 'Create account').click();

  await expect(text(page, 'No investments yet')).toBeVisible();
  await expect(button(page, 'Link an institution')).toBeVisible();
  await expect(button(page, 'Add manually')).toBeVisible();
  await expect(text(page, 'Link or add investments to see this')).toHaveCount(6);
  for (const name of ['Strategies', 'Institutions', 'Closed periods', 'Benchmarks', 'Stock statement']) {
    await tile(page, name).click();
    await expect(text(page, 'Link or add investments to see this')).toHaveCount(1);
    await button(page, 'Back').click();
  }
});

test('check 2: a manual holding shows its value, gain and share', async ({ page, stage }) => {
  await stage.enter(await stage.investorWith());
  await button(page, 'Add manually').click();
  await expect(field(page, 'Start date')).toHaveValue('');
  await fill(page, { ...ABCD, "Today's price": '25.00' });
  await button(page, 'Today').click();
  await expect(part(page, 'preview')).toContainText('R$ 2,500.00');
  await button(page, 'Save').click();

  await expect(rows(page)).toHaveCount(1);
  for (const figure of ['ABCD3', 'R$ 2,500.00', '+R$ 500.00', '100%'])
    await expect(rows(page)).toContainText(figure);
  await tab(page, 'Home').click();
  await expect(part(page, 'total-value')).toHaveText('R$ 2,500.00');
  await expect(part(page, 'readout-return')).toHaveText('+25.00%');
});

test('check 3: a sell over the held quantity is refused and nothing is saved', async ({ page, stage }) => {
  const investor = await stage.investorWith(stock({ startDate: TODAY, priceCents: 2500 }));
  await stage.enter(investor);
  await startEditing(page, 'ABCD3');
  await button(page, 'Add a trade').click();
  const trade = part(page, 'open-row');
  await radio(trade, 'Sell').click();
  await button(trade, 'Today').click();
  await fill(trade, { Quantity: '150', Price: '25' });
  await button(page, 'Save').click();

  await expect(text(page, 'Sell exceeds quantity held')).toBeVisible();
  await expect(field(trade, 'Quantity')).toHaveValue('150');
  expect((await investor.get('/transactions')).body).toHaveLength(1);

  await fill(trade, { Quantity: '40' });
  await button(page, 'Save').click();
  await expect(rows(page)).toContainText('R$ 1,500.00');
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('numbers and dates are read as Brazilians type them', async ({ page, stage }) => {
    const investor = await stage.investorWith();
    await stage.enter(investor);
    await button(page, 'Adicionar manualmente').click();
    await fill(page, {
      Nome: 'Fundo',
      Instituição: ' xp ',
      Quantidade: '2.500',
      'Preço médio': '1234.567',
      'Data de início': '5/3/2026',
      'Preço de hoje': '1.234,56',
    });
    await button(page, 'Salvar').click();
    await expect(text(page, 'Isto pode ser lido de duas formas')).toBeVisible();
    await fill(page, { 'Preço médio': 'R$ 20' });
    await button(page, 'Salvar').click();

    await expect(rows(page)).toContainText('R$ 3.086.400,00');
    expect((await investor.get('/holdings')).body).toMatchObject([
      { quantity: '2500', avgCostCents: 2000, startDate: '2026-03-05', institution: 'XP' },
    ]);
  });
});

test('fixed income starts in amounts, and a redemption past the balance asks what is left', async ({
  page,
  stage,
}) => {
  const investor = await startAdding(page, stage);
  await radio(page, 'Fixed income').click();
  await fill(page, {
    Name: 'My CDB',
    Institution: 'My bank',
    'Amount put in': '10,000',
    'Start date': daysAgo(100),
  });
  await button(page, 'Add a movement').click();
  const movement = part(page, 'open-row');
  await radio(movement, 'Redemption').click();
  await fill(movement, { Date: daysAgo(5), Amount: '10,850' });
  await button(page, 'Save').click();
  await expect(text(page, 'Say what is left after it')).toBeVisible();
  await button(movement, 'All of it').click();
  await button(page, 'Save').click();

  await expect(text(page, 'Positions: 0')).toBeVisible();
  await chip(page, 'Show closed').click();
  await expect(rows(page)).toContainText('My CDB');
  expect((await investor.get('/portfolio?range=ALL')).body).toMatchObject({
    valueCents: 0,
    gainCents: 85_000,
  });
});

test('a cost far from the day\'s close preselects "Already held it", and a dividend asks for its ex-date', async ({
  page,
  stage,
}) => {
  await stage.load(
    PRICES,
    closesFile(() => 30),
  );
  await startAdding(page, stage);
  await fill(page, { ...ABCD, 'Start date': daysAgo(30) });
  await expect(radio(page, 'Already held it')).toBeChecked();
  await fill(page, { 'Average cost': '29' });
  await expect(radio(page, 'Bought on this date')).toBeChecked();
  await button(page, 'Add a trade').click();
  await radio(page, 'Dividend').click();
  await expect(field(page, 'Ex-date')).toBeVisible();
});

test('a save whose reply is lost keeps what was typed, and its retry makes one holding', async ({
  page,
  stage,
}) => {
  const investor = await startAdding(page, stage);
  await fill(page, { ...ABCD, 'Start date': daysAgo(3) });
  await page.route('**/holdings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save').click();
  await expect(text(page, 'The server could not be reached')).toBeVisible();
  await fill(page, { Quantity: '120' });
  await button(page, 'Save').click();

  await expect(rows(page)).toHaveCount(1);
  expect((await investor.get('/holdings')).body).toMatchObject([{ quantity: '120' }]);
});

test('an edit made on another device is not overwritten', async ({ page, stage }) => {
  const investor = await stage.investorWith(stock());
  await stage.enter(investor);
  await startEditing(page, 'ABCD3');
  await fill(page, { Quantity: '7' });
  const [{ id }] = (await investor.get('/holdings')).body;
  await investor.put(`/holdings/${id}`, stock({ quantity: '300' }));
  await button(page, 'Save').click();

  await expect(text(page, 'changed on another device')).toBeVisible();
  await button(page, 'Load the newer version').click();
  await expect(field(page, 'Quantity')).toHaveValue('300');
});

test('leaving a form asks before typed text is lost', async ({ page, stage }) => {
  await startAdding(page, stage);
  await fill(page, { Name: 'Half typed' });
  await button(page, 'Back').click();
  await button(sheet(page), 'Cancel').click();
  await expect(field(page, 'Name')).toHaveValue('Half typed');
  await button(page, 'Back').click();
  await button(sheet(page), 'Discard').click();
  await expect(text(page, 'No investments yet')).toBeVisible();
});

test('Positions sorts, filters, marks a stale price and updates it in two taps', async ({ page, stage }) => {
  await stage.enter(await stage.investorWith(stock({ startDate: daysAgo(30) }), deposit()));
  await tab(page, 'Positions').click();
  await expect(rows(page)).toContainText(['My CDB', 'ABCD3']);
  await choose(page, 'Sort by', 'Name');
  await expect(rows(page)).toContainText(['ABCD3', 'My CDB']);
  await choose(page, 'Institution', 'My broker');
  await expect(rows(page)).toHaveCount(1);
  await expect(rows(page)).toContainText('Last updated');

  await button(page, /^Update ABCD3/).click();
  await expect(field(page, "Today's price")).toBeFocused();
  await page.keyboard.type('31.5');
  await button(sheet(page), 'Save').click();
  await expect(rows(page)).toContainText('R$ 3,150.00');
  await expect(rows(page)).not.toContainText('Last updated');
});

test('Asset detail shows the price chart and the transactions, and deletes after naming the holding', async ({
  page,
  stage,
}) => {
  await stage.enter(
    await stage.investorWith(
      stock({ priceCents: 2500, trades: [{ type: 'dividend', date: daysAgo(2), amountCents: 4500 }] }),
    ),
  );
  await tab(page, 'Positions').click();
  await button(page, /^ABCD3/).click();
  await expect(part(page, 'line-price')).toBeVisible();
  await expect(rows(page)).toContainText(['Dividend', 'Buy']);
  await button(page, 'Delete').click();
  await expect(sheet(page)).toContainText('Delete ABCD3?');
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'Link or add investments to see this')).toBeVisible();
});
