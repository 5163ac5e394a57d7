import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CDI, deposit, seriesFile } from './support/samples';
import { button, choose, fill, part, rows, sheet, tab, text } from './support/screen';
import { expect, test } from './support/stage';

const HOUR = 3_600_000;
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const untilCached = (page, words) => expect.poll(() => stored(page)).toContain(words);

async function openHome(page, stage) {
  const investor = await stage.investorWith(deposit());
  await stage.enter(investor);
  await expect(part(page, 'total-value')).toHaveText('R$ 10,850.00');
  return investor;
}

test('a wrong password is explained', async ({ page, stage }) => {
  const { email } = await stage.signUp();
  await stage.visit('/');
  await fill(page, { 'E-mail': email, Password: 'not the password' });
  await button(page, 'Sign in').click();
  await expect(text(page, 'Wrong e-mail or password')).toBeVisible();
});

test('the refresh token is an httpOnly cookie, and many expired calls share one refresh', async ({
  page,
  stage,
}) => {
  await openHome(page, stage);
  const [cookie] = await page.context().cookies();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  expect(await stored(page)).not.toContain(cookie.value);

  let refreshes = 0;
  page.on('request', (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))));
  stage.clock.advance(HOUR);
  await button(page, 'Refresh').click();
  await expect.poll(() => refreshes).toBe(1);
  await expect(button(page, 'Refresh')).toBeEnabled();
  expect(refreshes).toBe(1);
});

test('a second tab signs nobody out, and a refused refresh does', async ({ page, stage }) => {
  const investor = await openHome(page, stage);
  const second = await page.context().newPage();
  await second.goto(stage.url);
  await expect(part(second, 'total-value')).toHaveText('R$ 10,850.00');
  await second.close();
  stage.clock.advance(HOUR);
  await investor.post('/holdings', deposit());
  await button(page, 'Refresh').click();
  await expect(part(page, 'total-value')).toHaveText('R$ 21,700.00');

  await page.context().clearCookies();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('My CDB');
});

test('reopened offline, the portfolio and its chart show read-only, and recover by themselves', async ({
  page,
  stage,
}) => {
  await stage.load(
    CDI,
    seriesFile(() => 0.03),
  );
  const investor = await openHome(page, stage);
  await untilCached(page, 'dayGaps');
  stage.setBackend('refuse');
  for (let restart = 0; restart < 2; restart++) {
    await page.reload();
    await expect(text(page, /^Offline – data from Nov 18, 2026 12:0\d$/)).toBeVisible();
    await expect(part(page, 'total-value')).toHaveText('R$ 10,850.00');
    await expect(part(page, 'line-CDI')).toBeVisible();
  }
  await tab(page, 'Positions').click();
  await expect(button(page, 'Add a holding')).toBeDisabled();
  await expect(rows(page)).toContainText('My CDB');
  await expect(button(page, /^Update My CDB/)).toHaveCount(0);

  await investor.post('/holdings', deposit({ name: 'Added elsewhere' }));
  stage.setBackend('succeed');
  await expect(rows(page)).toHaveCount(2);
  await expect(text(page, /^Offline/)).toHaveCount(0);
});

test('a backend that hangs shows the cache at once, and the banner after the time-out', async ({
  page,
  stage,
}) => {
  await openHome(page, stage);
  await untilCached(page, 'My CDB');
  stage.setBackend('time out');
  await page.reload();
  await expect(part(page, 'total-value')).toHaveText('R$ 10,850.00');
  await expect(text(page, /^Offline/)).toHaveCount(0);
  await expect(text(page, /^Offline – data from/)).toBeVisible({ timeout: 30_000 });
});

test('signing out, even offline, leaves nothing for the next user', async ({ page, stage }) => {
  const { email } = await openHome(page, stage);
  await untilCached(page, 'My CDB');
  stage.setBackend('refuse');
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  stage.setBackend('succeed');
  await page.reload();
  await expect.poll(() => page.context().cookies()).toEqual([]);
  expect(await stored(page)).not.toMatch(new RegExp(`My CDB|${email}`));
  await stage.enter(await stage.signUp());
  await expect(text(page, 'No investments yet')).toBeVisible();
});

test('language is saved to the account, and theme and currency to the device', async ({ page, stage }) => {
  const investor = await openHome(page, stage);
  await tab(page, 'Settings').click();
  await choose(page, 'Theme', 'Dark');
  await choose(page, 'Currency display', 'BRL');
  await choose(page, 'Language', 'Português (Brasil)');
  await expect(tab(page, 'Ajustes')).toBeVisible();
  expect((await investor.get('/me')).body.locale).toBe('pt-BR');

  await stage.visit('/');
  await expect(part(page, 'total-value')).toHaveText('BRL 10.850,00');
  await expect(part(page, 'total-value')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('an account is deleted only after the word is typed', async ({ page, stage }) => {
  const investor = await openHome(page, stage);
  await untilCached(page, 'My CDB');
  await tab(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await expect(button(sheet(page), 'Delete everything')).toBeDisabled();
  await fill(page, { 'Type DELETE to confirm': 'delete' });
  await button(sheet(page), 'Delete everything').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await investor.get('/me')).status).toBe(401);
  await expect.poll(() => stored(page)).not.toContain('My CDB');
});

test('a forgotten password is reset with the mailed code', async ({ page, stage }) => {
  const { email } = await stage.investorWith(deposit());
  await stage.visit('/');
  await button(page, 'Forgot your password?').click();
  await fill(page, { 'E-mail': email });
  await button(page, 'Send the code').click();
  await expect(text(page, 'a code is on its way')).toBeVisible();
  await stage.tick();
  const folder = join(stage.dataDir, 'mail');
  const [, body] = readFileSync(join(folder, readdirSync(folder)[0]), 'utf8').split(/\r?\n\r?\n(.*)/s);
  await fill(page, { Code: /\b\d{6,}\b/.exec(body)[0], 'New password': 'a brand new password' });
  await button(page, 'Set the password and sign in').click();
  await expect(part(page, 'total-value')).toHaveText('R$ 10,850.00');
});

test('a start sends one count with the country, and nothing to any other host', async ({ page, stage }) => {
  await openHome(page, stage);
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await page.reload();
  await page.waitForLoadState('networkidle');
  const counts = requests.filter((request) => request.url().endsWith('/usage'));
  expect(counts.map((request) => request.postDataJSON())).toEqual([{ country: 'US' }]);
  expect(
    Object.keys(await counts[0].allHeaders()).filter((name) => /authorization|cookie/.test(name)),
  ).toEqual([]);
  expect(requests.map((request) => request.url()).filter((url) => !url.startsWith(stage.url))).toEqual([]);
});
