import AxeBuilder from '@axe-core/playwright';
import { SAMPLE_INVESTOR, seedDemo } from '../server/src/demo/seedDemo';
import { button, part, sheet } from './support/screen';
import { expect, test } from './support/stage';

async function scan(page, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`),
      name,
    )
    .toEqual([]);
}

async function scanEach(page, stage, paths) {
  for (const path of paths) {
    await stage.visit(path);
    await scan(page, path);
  }
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`nothing serious in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });
    test.describe.configure({ timeout: 240_000 });

    test("on the investor's screens", async ({ page, stage }) => {
      await seedDemo(stage);
      await stage.enter(SAMPLE_INVESTOR, SAMPLE_INVESTOR.password);
      const paths = [
        'positions',
        'strategies',
        'institutions',
        'periods',
        'benchmarks',
        'statement',
        'holding',
        'link',
        'connections',
        'settings',
      ];
      await scanEach(page, stage, [...paths.map((path) => `/app/${path}`), '/']);
      for (const opener of ['Table', 'Custom range', 'How it is computed', /^Show/]) {
        await button(page, opener).click();
        await scan(page, String(opener));
        await button(sheet(page), 'Close').click();
      }
      await stage.visit('/app/positions');
      await part(page, 'list-row').getByRole('button').first().click();
      await scan(page, 'asset');
      await button(page, 'Edit').click();
      await expect(button(page, 'Save')).toBeVisible();
      await scan(page, 'edit');
    });

    test("on the welcome, empty and operator's screens", async ({ page, stage }) => {
      await scanEach(page, stage, ['/', '/app/reset', '/app/privacy']);
      await stage.enter(await stage.operator());
      await scanEach(page, stage, [
        '/',
        ...['market-data', 'institutions', 'sync-failures'].map((path) => `/app/operator/${path}`),
      ]);
    });
  });
}
