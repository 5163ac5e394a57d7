import { CDI, closesFile, deposit, IBOV, PRICES, seriesFile, stock } from './support/samples';
import {
  button,
  chip,
  choose,
  fill,
  finger,
  part,
  radio,
  rows,
  sheet,
  tab,
  text,
  tile,
} from './support/screen';
import { daysAgo, expect, test, TODAY } from './support/stage';

/** 100 shares bought at 20.00 on day -400, rising a cent a day to 24.00, with 100 more bought on day -1. */
async function openChart(page, stage, ...others) {
  await stage.load(
    PRICES,
    closesFile((ago) => 24 - ago / 100),
  );
  await stage.load(
    CDI,
    seriesFile(() => 0.03),
  );
  await stage.load(
    IBOV,
    seriesFile((ago) => 100_000 + 50 * ago),
  );
  const trades = [{ type: 'buy', date: daysAgo(1), quantity: '100', priceCents: 2398 }];
  await stage.enter(await stage.investorWith(stock({ startDate: daysAgo(400), trades }), ...others));
  await expect(part(page, 'line-CDI')).toBeVisible();
  const box = await part(page, 'plot').boundingBox();
  return { x: (fraction) => box.x + box.width * fraction, y: box.y + box.height / 2 };
}

const scrubbed = (page) => part(page, 'scrubbed');
const slider = (page) => page.getByRole('slider');

test('check 8: both lines start at 0% and the difference table appears', async ({ page, stage }) => {
  await openChart(page, stage);
  await tile(page, 'Benchmarks').click();
  await chip(page, 'IBOV').click();
  await slider(page).press('Home');
  await expect(scrubbed(page)).toContainText('November 18, 2025');
  for (const line of ['portfolio', 'CDI', 'IBOV'])
    await expect(part(page, `legend-${line}`)).toHaveText('0.00%');

  // The portfolio made 24.00 / 20.35, the CDI 1.0003 ^ 365, and the index 100,000 / 118,250.
  await expect(page.getByRole('table', { name: 'Return differences' }).getByRole('row')).toHaveText([
    /Your difference/,
    /Portfolio\+17\.94%/,
    /CDI\+11\.57%\+6\.37 pts155%/,
    /IBOV−15\.43%\+33\.37 pts—/,
  ]);
});

test('the answer stands above the chart in words, and a sheet explains it', async ({ page, stage }) => {
  await openChart(page, stage);
  await expect(part(page, 'readout-return')).toHaveText('+17.94%');
  await expect(part(page, 'readout-gain')).toHaveText('+R$ 367.00');
  await expect(part(page, 'readout-verdict')).toHaveText('6.4 points above the CDI · 155% of CDI');
  await button(page, 'How it is computed').click();
  await expect(sheet(page)).toContainText('A top-up is never counted as profit');
});

test('a return and a gain of opposite signs are explained', async ({ page, stage }) => {
  await stage.load(
    PRICES,
    closesFile((ago) => (ago > 20 ? 20 : ago > 5 ? 30 : 25)),
  );
  const trades = [{ type: 'buy', date: daysAgo(10), quantity: '1000', priceCents: 3000 }];
  await stage.enter(await stage.investorWith(stock({ startDate: daysAgo(40), trades })));
  await expect(part(page, 'readout-return')).toHaveText('+25.00%');
  await expect(part(page, 'readout-gain')).toHaveText('−R$ 4,500.00');
  await expect(text(page, 'The return is up but you lost money')).toBeVisible();
});

test('ranges, views and loaded benchmarks switch with no request, and choices survive a restart', async ({
  page,
  stage,
}) => {
  await openChart(page, stage);
  await chip(page, 'IBOV').click();
  await expect(part(page, 'line-IBOV')).toBeVisible();
  await page.waitForLoadState('networkidle');
  stage.setBackend('time out');

  await radio(page, '1M').click();
  await expect(part(page, 'readout')).toContainText('Oct 18, 2026 – Nov 18, 2026');
  await radio(page, 'YTD').click();
  await expect(part(page, 'readout')).toContainText('Dec 31, 2025 – Nov 18, 2026');
  await radio(page, '24M').click();
  await expect(part(page, 'readout')).toContainText('since Oct 14, 2025');
  await expect(part(page, 'readout-return')).toHaveText('+20.00%');
  await radio(page, 'Value').click();
  await expect(part(page, 'legend-IBOV')).toContainText('R$');
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  stage.setBackend('succeed');
  await page.reload();
  await expect(radio(page, '24M')).toBeChecked();
  await expect(part(page, 'line-IBOV')).toBeVisible();
  await expect(part(page, 'line-CDI')).toHaveCount(0);
});

test('a custom range is set by dates, by a drag or by keys', async ({ page, stage }) => {
  const { x, y } = await openChart(page, stage);
  await button(page, 'Custom range').click();
  await fill(sheet(page), { From: daysAgo(100), To: daysAgo(300) });
  await button(page, 'Show this range').click();
  await expect(text(page, 'The end must be after the start')).toBeVisible();
  await fill(sheet(page), { From: daysAgo(300), To: daysAgo(100) });
  await button(page, 'Show this range').click();
  await expect(part(page, 'readout-return')).toHaveText('+9.52%');

  await button(page, 'Custom range').click();
  await button(page, 'Select a stretch on the chart').click();
  const touch = await finger(page);
  await touch.down(x(0.5), y);
  await touch.moveTo(x(1), y);
  await expect(part(page, 'selected-stretch')).toBeVisible();
  await touch.up();
  await expect(part(page, 'readout')).toContainText(/(Apr|May) \d+, 2026 – Aug 10, 2026/);

  await button(page, 'Custom range').click();
  await button(page, 'Select a stretch on the chart').click();
  for (const key of ['Enter', 'ArrowLeft', 'Enter']) await slider(page).press(key);
  await expect(part(page, 'readout')).toContainText('Aug 9, 2026 – Aug 10, 2026');
});

test('a finger scrubs without redrawing the lines or moving the plot, and the figures return on release', async ({
  page,
  stage,
}) => {
  const { x, y } = await openChart(page, stage);
  const before = await part(page, 'plot').boundingBox();
  const changes = await part(page, 'plot-drawing').evaluateHandle((drawing) => {
    const seen = [];
    new MutationObserver((records) => seen.push(...records)).observe(drawing, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    return seen;
  });
  const touch = await finger(page);
  await touch.down(x(0.8), y);
  await touch.moveTo(x(0), y);
  await expect(scrubbed(page)).toContainText('November 18, 2025');
  await expect(part(page, 'crosshair-dot')).toHaveCount(2);
  expect(await part(page, 'plot').boundingBox()).toEqual(before);
  await touch.up();

  await expect(part(page, 'crosshair')).toHaveCount(0);
  await expect(part(page, 'legend-portfolio')).toHaveText('+17.94%');
  expect(await changes.evaluate((seen) => seen.length)).toBe(0);
});

test('a vertical drag over the chart scrolls the page', async ({ page, stage }) => {
  const { x, y } = await openChart(page, stage);
  const top = async () => (await part(page, 'plot').boundingBox()).y;
  const before = await top();
  const touch = await finger(page);
  await touch.down(x(0.5), y);
  await touch.moveTo(x(0.5), y - 250, 5);
  await touch.up();
  await expect.poll(top).toBeLessThan(before - 100);
  await expect(part(page, 'crosshair')).toHaveCount(0);
});

test('a mouse and the arrow keys scrub, showing the exact day and its trades', async ({ page, stage }) => {
  const { x, y } = await openChart(page, stage);
  await page.mouse.move(x(0.5), y);
  await page.mouse.move(x(0.995), y, { steps: 4 });
  await expect(scrubbed(page)).toContainText('November 18, 2026');
  await page.mouse.move(x(0.5), 5, { steps: 4 });
  await expect(scrubbed(page)).toHaveCount(0);

  await slider(page).press('ArrowLeft');
  await expect(scrubbed(page)).toContainText('November 17, 2026');
  await expect(part(page, 'scrubbed-return')).toHaveText('+17.89%');
  await expect(part(page, 'day-remarks')).toHaveText('Buy ABCD3 R$ 2,398.00');
  await slider(page).press('Escape');
  await expect(scrubbed(page)).toHaveCount(0);
});

test('the value view sets value against money put in and the same money in the CDI', async ({
  page,
  stage,
}) => {
  await openChart(page, stage);
  await radio(page, 'Value').click();
  await expect(part(page, 'legend-portfolio')).toHaveText('R$ 4,800.00');
  await expect(part(page, 'legend-invested')).toHaveText('R$ 4,433.00');
  // 2,035.00 × 1.0003 ^ 365 + 2,398.00 × 1.0003 ^ 2
  await expect(part(page, 'legend-CDI')).toHaveText('R$ 4,669.89');
  await expect(part(page, 'readout-verdict')).toHaveText('R$ 130.11 more than the same money in the CDI');
  await expect(part(page, 'money-in-marks')).toBeVisible();
});

test('the picker narrows the chart to a class or an institution, and estimates are dashed and named', async ({
  page,
  stage,
}) => {
  await openChart(page, stage, deposit());
  await choose(page, 'Show', 'Fixed income');
  await expect(part(page, 'readout-return')).toHaveText('+8.50%');
  await expect(part(page, 'line-portfolio').locator('[stroke-dasharray]')).toHaveCount(1);
  await expect(text(page, 'Dashed stretches')).toBeVisible();
  await expect(text(page, '≈ rests on days whose prices are estimated')).toBeVisible();
  await choose(page, 'Show', 'My broker');
  await expect(part(page, 'readout-return')).toHaveText('+17.94%');
  await expect(text(page, 'Dashed stretches')).toHaveCount(0);
});

test('the figures for the range cover the portfolio and the benchmark', async ({ page, stage }) => {
  await openChart(page, stage);
  // December: 20.78 / 20.47. September: 23.51 / 23.21.
  await expect(page.getByRole('table', { name: 'Figures for the range' }).getByRole('row')).toHaveText([
    /Yearly rateWorst fallBest monthWorst month/,
    'Portfolio+17.94%0.00%+1.51%Dec 2025+1.29%Sep 2026',
    /^CDI\+11\.57%0\.00%\+0\.93%.*\+0\.84%Feb 2026$/,
  ]);
});

test('old and missing prices are named and can be updated, and the verdict stops where they do', async ({
  page,
  stage,
}) => {
  await stage.load(
    PRICES,
    closesFile(() => 22, 100, 30),
  );
  await stage.load(
    CDI,
    seriesFile(() => 0.03),
  );
  await stage.enter(
    await stage.investorWith(stock({ startDate: daysAgo(60) }), stock({ ticker: 'GIFT3', avgCostCents: 0 })),
  );
  await expect(part(page, 'readout-verdict')).toContainText('up to Oct 19, 2026');
  await expect(part(page, 'readout-return')).toHaveText('≈ +10.00%');
  await expect(button(page, 'GIFT3')).toBeVisible();
  await button(page, 'ABCD3 · Oct 19, 2026').click();
  await fill(sheet(page), { "Today's price": '23' });
  await button(sheet(page), 'Save').click();
  await expect(part(page, 'readout-return')).toHaveText('+15.00%');
  await expect(part(page, 'readout-verdict')).not.toContainText('up to');
});

test('a benchmark that starts late or ends early says so', async ({ page, stage }) => {
  await stage.load(
    CDI,
    seriesFile(() => 0.03, 50, 20),
  );
  await stage.enter(await stage.investorWith(deposit()));
  await expect(text(page, 'CDI has data only from Sep 29, 2026')).toBeVisible();
  await expect(part(page, 'readout-verdict')).toContainText('not enough data');
  await button(page, 'Compare from Sep 29, 2026').click();
  await expect(part(page, 'readout-verdict')).toContainText(/points above the CDI.*up to Oct\s29,\s2026/);
  await expect(text(page, 'CDI has data until Oct 29, 2026')).toBeVisible();
});

test("a jump in the closes is asked about on saving and on the chart, and today's shares are rescaled", async ({
  page,
  stage,
}) => {
  await stage.load(
    PRICES,
    closesFile((ago) => (ago > 50 ? 40 : 21)),
  );
  const investor = await stage.investorWith();
  await stage.enter(investor);
  await button(page, 'Add manually').click();
  await fill(page, {
    'Ticker (optional)': 'ABCD3',
    Institution: 'My broker',
    Quantity: '200',
    'Average cost': '20',
    'Start date': daysAgo(200),
  });
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('Did ABCD3 split?');
  await button(sheet(page), 'Close').click();

  await tab(page, 'Home').click();
  await button(page, 'Did ABCD3 split?').click();
  await expect(sheet(page)).toContainText('100 at the start, which became 200');
  await button(page, "After it, in today's shares").click();
  await expect(part(page, 'readout-return')).toHaveText('+5.00%');
  await expect(sheet(page)).toHaveCount(0);
  await tab(page, 'Positions').click();
  await expect(rows(page)).toContainText('200 × R$ 21.00 · cost R$ 4,000.00');
});

test('one day is not enough history, and a missing benchmark is said', async ({ page, stage }) => {
  await stage.enter(await stage.investorWith(stock({ startDate: TODAY })));
  await expect(text(page, 'No benchmark is loaded')).toBeVisible();
  await tile(page, 'Benchmarks').click();
  await expect(text(page, 'Not enough history')).toBeVisible();
});

test('loading keeps the layout, and an error offers a retry', async ({ page, stage }) => {
  await openChart(page, stage, deposit());
  const rangesTop = async () => (await radio(page, '1M').boundingBox()).y;
  const loaded = await rangesTop();
  const held = page.waitForRequest('**/history?*');
  let fail;
  await page.route(
    '**/history?*',
    (route) => (fail = () => route.fulfill({ status: 500, json: { code: 'internal' } })),
    { times: 1 },
  );
  await choose(page, 'Show', 'Stocks');
  await held;
  await expect(page.getByRole('progressbar')).toBeVisible();
  expect(await rangesTop()).toBe(loaded);
  await fail();
  await button(page, 'Try again').click();
  await expect(part(page, 'readout-return')).toHaveText('+17.94%');
});

test('a screen reader gets a summary, steps through the days and opens a table', async ({ page, stage }) => {
  await openChart(page, stage);
  await expect(slider(page)).toHaveAccessibleName(
    /Chart of cumulative return.*Portfolio \+17\.94%.*6\.4 points above the CDI/,
  );
  await slider(page).press('ArrowLeft');
  await expect(slider(page)).toHaveAttribute(
    'aria-valuetext',
    /^November 17, 2026, Portfolio \+17\.89%, CDI \+11\.54%/,
  );
  await button(page, 'Table').click();
  await expect(sheet(page).getByRole('row').nth(1)).toHaveText('Nov 18, 2026+17.94%+11.57%');
});

for (const [width, textSize] of [
  [320, 16],
  [320, 32],
  [1280, 16],
]) {
  test(`no label is clipped or overlaps at ${width} px with ${textSize} px text`, async ({ page, stage }) => {
    await page.setViewportSize({ width, height: 800 });
    await (
      await page.context().newCDPSession(page)
    ).send('Page.setFontSizes', { fontSizes: { standard: textSize } });
    await openChart(page, stage);
    for (const choice of ['1M', 'YTD', 'Since start', 'Value']) {
      await radio(page, choice).click();
      const faults = await part(page, 'plot-drawing').evaluate((drawing) => {
        const outer = drawing.getBoundingClientRect();
        const boxes = [...drawing.querySelectorAll('text')].map((label) => ({
          label: label.textContent,
          ...label.getBoundingClientRect().toJSON(),
        }));
        const touches = (a, b) =>
          a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
        const clipped = (box) =>
          box.left < outer.left - 0.5 ||
          box.right > outer.right + 0.5 ||
          box.top < outer.top - 0.5 ||
          box.bottom > outer.bottom + 0.5;
        return boxes.length < 3
          ? ['too few labels']
          : boxes
              .filter((box) => clipped(box) || boxes.some((other) => touches(box, other)))
              .map(({ label }) => label);
      });
      expect(faults, choice).toEqual([]);
    }
  });
}
