import { existsSync, readFileSync } from 'node:fs';
import { CDI, IBOV, PRICES, stock } from './support/samples';
import { button, fill, part, sheet } from './support/screen';
import { expect, test } from './support/stage';

const shared = (path) => new URL(`../../shared/${path}`, import.meta.url);

async function loadRealFiles(stage) {
  const files = { [CDI]: 'cdi-plain.csv', [IBOV]: 'ibovespa-investing.csv', [PRICES]: 'closes.csv' };
  for (const [route, name] of Object.entries(files))
    await stage.load(route, readFileSync(shared(`market-files/${name}`)));
}

async function showYear(page, year) {
  await button(page, 'Custom range').click();
  await fill(sheet(page), { From: `${year - 1}-12-31`, To: `${year}-12-31` });
  await button(page, 'Show this range').click();
}

// The publishers' files are not part of the project, so these tests exist only where a copy lies beside it.
if (existsSync(shared('market-files'))) {
  test('real closes give the right figures on Home, beside the real CDI', async ({ page, stage }) => {
    await loadRealFiles(stage);
    const { holdings } = JSON.parse(readFileSync(shared('cases/real-portfolio.json'), 'utf8'));
    await stage.enter(await stage.investorWith(...holdings));
    for (const [year, rate] of [
      [2021, '−16.62%'],
      [2022, '+7.54%'],
      [2024, '+1.02%'],
      [2025, '−11.70%'],
      [2023, '+33.18%'],
    ]) {
      await showYear(page, year);
      await expect(part(page, 'readout-return')).toHaveText(rate);
    }
    await expect(part(page, 'readout-gain')).toHaveText('+R$ 14,765.00');
    await expect(part(page, 'legend-CDI')).toHaveText('+13.04%');
  });

  test("200 BBAS3 in today's shares do not show +233% for 2023", async ({ page, stage }) => {
    await loadRealFiles(stage);
    await stage.enter(
      await stage.investorWith(
        stock({ ticker: 'BBAS3', quantity: '200', avgCostCents: 1663, startDate: '2023-01-02' }),
      ),
    );
    await showYear(page, 2023);
    await button(page, 'Did BBAS3 split?').click();
    await button(page, "After it, in today's shares").click();
    // From 2 × 16.63 to the close of 55.39.
    await expect(part(page, 'readout-return')).toHaveText('+66.54%');
  });
}
