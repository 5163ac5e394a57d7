import type { Locator, Page } from '@playwright/test';

// Screens that are behind the open one stay in the page, so every finder keeps to what can be seen.
type Root = Page | Locator;

export const button = (root: Root, name: string | RegExp) => root.getByRole('button', { name, exact: true });
export const tile = (page: Page, name: string) => button(page, new RegExp(`^${name}`));
export const radio = (root: Root, name: string) => root.getByRole('radio', { name, exact: true });
export const chip = (root: Root, name: string) => root.getByRole('checkbox', { name, exact: true });
export const field = (root: Root, name: string) => root.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const sheet = (page: Page) => page.getByRole('dialog');
export const text = (root: Root, words: string | RegExp) => root.getByText(words).filter({ visible: true });
export const part = (root: Root, testId: string) => root.getByTestId(testId).filter({ visible: true });
export const rows = (page: Page) => part(page, 'list-row');

export async function fill(root: Root, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(root, name).fill(value);
}

/** Picks from the list that a chip or a row opens. */
export async function choose(page: Page, list: string, choice: string) {
  await button(page, new RegExp(`^${list}`)).click();
  await radio(sheet(page), choice).click();
}

/** Real touch input, which the browser may turn into scrolling. */
export async function finger(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: { x: number; y: number }[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at = { x: 0, y: 0 };
  return {
    down: (x: number, y: number) => send('touchStart', [(at = { x, y })]),
    async moveTo(x: number, y: number, steps = 12) {
      const from = at;
      for (let step = 1; step <= steps; step++) {
        at = { x: from.x + ((x - from.x) * step) / steps, y: from.y + ((y - from.y) * step) / steps };
        await send('touchMove', [at]);
      }
    },
    up: () => send('touchEnd', []),
  };
}
