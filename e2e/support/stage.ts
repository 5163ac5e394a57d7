import { toDay, toIso } from '@consolidation/core';
import { test as base, expect, type Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { addStandInInstitutions, startStandIn } from '../../server/src/standIn/startStandIn';
import { type Client, PASSWORD } from '../../server/test/support/Client';
import { NOW, startTestServer } from '../../server/test/support/testServer';

export { expect };

export const TODAY = NOW.slice(0, 10);
export const daysAgo = (days: number) => toIso(toDay(TODAY) - days);

const webDir = fileURLToPath(new URL('../../dist/web', import.meta.url));
const isApiCall = ({ pathname }: URL) => !/^\/($|app\/|_expo\/|assets\/|favicon)/.test(pathname);

/** The real server, on a database in memory and a clock that the test moves, with the stand-in connector behind it. */
async function setStage(page: Page) {
  let clock = { now: Date.parse(NOW) };
  const standIn = await startStandIn({ clock: () => clock.now });
  const server = await startTestServer('sqlite', {
    webDir,
    settings: { inMemory: true },
    env: { CONNECTORS: JSON.stringify(standIn.connectors) },
  });
  clock = server.clock;
  await addStandInInstitutions(server.db);

  await page.context().addInitScript((shift) => {
    const realNow = Date.now;
    Date.now = () => realNow() + shift;
  }, clock.now - Date.now());

  let backend = 'succeed';
  // Only the API is cut, since the page itself comes from the same server.
  await page.context().route(
    (url) => url.origin === server.url && isApiCall(url),
    (route) =>
      backend === 'succeed'
        ? route.fallback()
        : backend === 'refuse'
          ? route.abort('connectionrefused')
          : undefined,
  );

  return {
    ...server,
    standIn,
    setBackend: (mode: 'succeed' | 'refuse' | 'time out') => void (backend = mode),
    visit: (path: string) => page.goto(server.url + path),
    /** Signs in through the Welcome screen. */
    async enter({ email }: Pick<Client, 'email'>, password = PASSWORD) {
      await page.goto(server.url);
      await page.getByLabel('E-mail').fill(email);
      await page.getByLabel(/^(Password|Senha)$/).fill(password);
      await page.keyboard.press('Enter');
      await expect(page.getByRole('tablist')).toBeVisible();
    },
    async investorWith(...entries: object[]) {
      const investor = await server.signUp();
      for (const entry of entries) expect((await investor.post('/holdings', entry)).status).toBe(201);
      return investor;
    },
    async load(path: string, file: string | Buffer) {
      expect((await (await server.operator()).post(path, file)).status).toBeLessThan(300);
    },
    async close() {
      await page.context().close();
      await server.close();
      await standIn.close();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof setStage>>;

export const test = base.extend<{ stage: Stage }>({
  async stage({ page }, provide, testInfo) {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
    const stage = await setStage(page);
    await provide(stage);
    if (testInfo.status !== testInfo.expectedStatus)
      await page.screenshot({ path: testInfo.outputPath('failure.png') });
    await stage.close();
    expect(crashes).toEqual([]);
  },
});
