import { deposit } from './support/samples';
import { button, field, part, rows, sheet, tab, text, tile } from './support/screen';
import { expect, test } from './support/stage';

const BROKER = 'Exemplo Corretora';
const SIX_HOURS = 6 * 3_600_000;

async function answerConsent(page, opener, answer) {
  const [consent] = await Promise.all([page.waitForEvent('popup'), opener.click()]);
  await expect(button(consent, 'Authorise')).toBeVisible();
  await (answer ? button(consent, answer).click() : consent.close());
}

async function startLinking(page, stage, answer, ...entries) {
  const investor = await stage.investorWith(...entries);
  await stage.enter(investor);
  await tab(page, 'Connections').click();
  await button(page, 'Link an institution').click();
  await page.getByLabel('Search').fill('exemplo cor');
  await answerConsent(page, button(page, new RegExp(`^${BROKER}`)), answer);
  return investor;
}

async function link(page, stage, ...entries) {
  const investor = await startLinking(page, stage, 'Authorise', ...entries);
  await button(sheet(page), 'Done').click();
  await expect(part(page, 'connection')).toContainText('Active');
  return investor;
}

const syncToggle = (page) => page.getByRole('switch', { name: /^Sync problems/ });

test('check 5: a link goes from pending to active, and its holdings appear in Institutions', async ({
  page,
  stage,
}) => {
  const created = page.waitForResponse(
    (reply) => reply.url().endsWith('/connections') && reply.request().method() === 'POST',
  );
  await link(page, stage);
  expect((await (await created).json()).state).toBe('pending');

  await tab(page, 'Home').click();
  await expect(text(page, /^Last sync Nov 18, 2026/).first()).toBeVisible();
  await tile(page, 'Institutions').click();
  await button(page, new RegExp(`^${BROKER}`)).click();
  await expect(rows(page)).toHaveCount(3);
  await button(page, /^EXMP3/).click();
  await expect(text(page, 'cannot be edited')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
});

test('check 6: expired consent shows a notification and Reconnect', async ({ page, stage }) => {
  await page.context().grantPermissions(['notifications']);
  const investor = await link(page, stage);
  await tab(page, 'Settings').click();
  await syncToggle(page).click();
  await expect
    .poll(async () => (await investor.get('/me')).body)
    .toMatchObject({ notifySync: true, pushToken: expect.any(String) });

  stage.standIn.setMode('expired');
  stage.clock.advance(SIX_HOURS);
  await stage.tick();
  await expect(text(page, `Your consent for ${BROKER} has expired`)).toBeVisible({ timeout: 40_000 });
  await tab(page, 'Connections').click();
  await expect(part(page, 'connection')).toContainText('Expired');

  stage.standIn.setMode('succeed');
  await answerConsent(page, button(page, 'Reconnect'), 'Authorise');
  await button(sheet(page), 'Done').click();
  await expect(part(page, 'connection')).toContainText('Active');
  expect((await investor.get('/holdings')).body).toHaveLength(3);
});

test('check 7: removing a connection removes its holdings and recomputes the totals', async ({
  page,
  stage,
}) => {
  const investor = await link(page, stage, deposit());
  await tab(page, 'Positions').click();
  await expect(rows(page)).toHaveCount(4);
  await tab(page, 'Connections').click();
  await button(page, 'Remove').click();
  await expect(sheet(page)).toContainText(`Remove ${BROKER}?`);
  await button(sheet(page), 'Remove').click();
  await expect(text(page, 'No connections yet')).toBeVisible();

  await tab(page, 'Home').click();
  await expect(part(page, 'total-value')).toHaveText('R$ 10,850.00');
  await expect(part(page, 'readout-return')).toHaveText('+8.50%');
  expect((await investor.get('/transactions')).body).toMatchObject([{ source: 'manual' }]);
});

test('check 10: reopened offline, a synced portfolio shows with the banner and no Sync now', async ({
  page,
  stage,
}) => {
  await link(page, stage);
  await tab(page, 'Home').click();
  await expect(part(page, 'line-portfolio')).toBeVisible();
  const total = await part(page, 'total-value').textContent();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/(?=.*EXMP3)(?=.*moneyInCents\\":\[\d)/);
  stage.setBackend('refuse');
  await page.reload();

  await expect(text(page, /^Offline – data from/)).toBeVisible();
  await expect(part(page, 'total-value')).toHaveText(total);
  await tab(page, 'Connections').click();
  await expect(button(page, 'Sync now')).toBeDisabled();
  await expect(button(page, 'Add a connection')).toBeDisabled();
});

test('check 11: a second Sync now within a minute is asked to wait', async ({ page, stage }) => {
  await link(page, stage);
  const [first] = await Promise.all([page.waitForResponse('**/sync'), button(page, 'Sync now').click()]);
  expect(first.status()).toBe(202);
  stage.clock.advance(30_000);
  await button(page, 'Sync now').click();
  await expect(text(page, 'Try again in a few minutes')).toBeVisible();
});

for (const answer of ['Deny', null]) {
  test(`a consent that is ${answer ? 'denied' : 'closed unanswered'} leaves nothing behind`, async ({
    page,
    stage,
  }) => {
    const investor = await startLinking(page, stage, answer);
    await expect(sheet(page)).toContainText('The link was not authorised');
    expect((await investor.get('/connections')).body).toEqual([]);
  });
}

test('an institution with no connector says so and offers the form', async ({ page, stage }) => {
  await stage.enter(await stage.investorWith());
  await button(page, 'Link an institution').click();
  await page.getByLabel('Search').fill('itau');
  await button(page, /^Itaú/).first().click();
  await expect(sheet(page)).toContainText('cannot be linked yet');
  await button(sheet(page), 'Add manually').click();
  await expect(field(page, 'Institution')).toHaveValue(/^Itaú/);
});

test('permission is asked at the first toggle only, and a denial reverts it', async ({ page, stage }) => {
  await page.addInitScript(() => {
    window.asked = 0;
    Notification.requestPermission = async () => (window.asked++ === 0 ? 'denied' : 'granted');
  });
  const investor = await stage.investorWith();
  await stage.enter(investor);
  await tab(page, 'Settings').click();
  expect(await page.evaluate(() => window.asked)).toBe(0);
  await syncToggle(page).click();
  await expect(button(page, 'Open system settings')).toBeVisible();
  await expect(syncToggle(page)).not.toBeChecked();
  expect((await investor.get('/me')).body.notifySync).toBe(false);
});

test('the digest arrives once a month has closed', async ({ page, stage }) => {
  const investor = await stage.investorWith(deposit({ startDate: '2026-11-02' }));
  await investor.patch('/me', { notifyDigest: true });
  stage.clock.set('2026-12-01T15:00:00Z');
  await stage.enter(investor);
  await expect(text(page, /^Nov 2026 closed at \+8\.50%, with a gain of \+R\$\s850\.00/)).toBeVisible();
});

test('a failed sync shows its cause, and the operator sees it listed', async ({ page, stage }) => {
  await link(page, stage);
  stage.standIn.setMode('fail');
  await button(page, 'Sync now').click();
  await expect(part(page, 'connection')).toContainText('The institution did not answer properly');
  await expect(part(page, 'connection')).toContainText('Holdings: 3');
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await stage.enter(await stage.operator());
  await stage.visit('/app/operator/sync-failures');
  await expect(rows(page)).toContainText([BROKER]);
});
