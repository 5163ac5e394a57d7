import { closesFile, deposit, seriesFile } from './support/samples';
import { button, fill, part, radio, rows, sheet, tab, text } from './support/screen';
import { expect, test } from './support/stage';

async function openAsOperator(page, stage, screen) {
  await stage.enter(await stage.operator());
  await tab(page, 'Settings').click();
  await button(page, screen).click();
}

async function upload(page, contents) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^(Choose a file|market\.csv)$/).click(),
  ]);
  await chooser.setFiles({ name: 'market.csv', mimeType: 'text/csv', buffer: Buffer.from(contents) });
  await button(page, 'Upload').click();
}

test("a series that the operator uploads shows on an investor's chart", async ({ page, stage }) => {
  await openAsOperator(page, stage, 'Market data');
  await fill(page, { Code: 'cdi' });
  await upload(page, 'date,value\n2026-11-02,0.05\n2026-11-03,oops\n2026-11-04,0.05');
  await expect(text(page, /line 3/i)).toBeVisible();
  await upload(
    page,
    seriesFile(() => 0.03, 199),
  );
  await expect(text(page, 'Points read: 200, from May 3, 2026 to Nov 18, 2026.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await stage.enter(await stage.investorWith(deposit()));
  await expect(part(page, 'line-CDI')).toBeVisible();
  await expect(part(page, 'legend-CDI')).toHaveText('+3.08%');
});

test('prices are uploaded, listed with their span and deleted', async ({ page, stage }) => {
  await openAsOperator(page, stage, 'Market data');
  await radio(page, 'Closing prices').click();
  await upload(
    page,
    closesFile(() => 20.5, 9),
  );
  await expect(rows(page)).toContainText('ABCD3Nov 9, 2026 – Nov 18, 2026 · points: 10');
  await button(page, 'Delete ABCD3').click();
  await button(sheet(page), 'Delete').click();
  await expect(rows(page)).toHaveCount(0);
});

test('an institution is added, edited and deactivated', async ({ page, stage }) => {
  const investor = await stage.signUp();
  const offered = async () => (await investor.get('/institutions')).body.map(({ name }) => name);
  await openAsOperator(page, stage, 'Institution list');
  await button(page, 'Add an institution').click();
  await fill(page, { Name: 'AAA Invest' });
  await button(page, 'Save').click();
  await expect.poll(offered).toContain('AAA Invest');

  await button(page, /^AAA Invest/).click();
  await fill(page, { Name: 'AAA Capital' });
  await page.getByRole('switch').click();
  await button(page, 'Save').click();
  await expect(rows(page).first()).toContainText(/AAA Capital.*Inactive/);
  expect((await offered()).filter((name) => name.startsWith('AAA'))).toEqual([]);
});

test("an investor is not shown the operator's screens", async ({ page, stage }) => {
  await stage.enter(await stage.signUp());
  await tab(page, 'Settings').click();
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(button(page, 'Market data')).toHaveCount(0);
  await stage.visit('/app/operator/market-data');
  await expect(text(page, 'Only the operator can do this')).toBeVisible();
});
