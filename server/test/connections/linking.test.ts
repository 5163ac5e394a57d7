import { describe, expect, it } from 'vitest';
import { DATABASES } from '../support/databases';
import { BROKER, linkStage, MINUTE, SIX_HOURS } from './linkStage';

describe.each(DATABASES)('linking an institution on %s', (kind) => {
  const stage = linkStage(kind);
  const linkWith = ({ id }: { id: string }) => stage.user.post('/connections', { consentId: id });
  const connectorConsent = () => [...stage.broker.consents.values()][0];

  it('stays pending until its holdings are there, with no scheduler', async () => {
    const { reached, release } = stage.stallNextRead();
    const created = await linkWith(await stage.consent('authorise'));
    expect(created).toMatchObject({
      status: 201,
      body: { state: 'pending', institution: 'Exemplo Corretora' },
    });
    const path = `/connections/${created.body.id}`;
    await reached;
    expect(await stage.read(path)).toMatchObject({ state: 'pending', holdings: 0, lastSyncAt: null });
    release();
    await stage.settled();
    expect(await stage.read(path)).toMatchObject({
      state: 'active',
      holdings: 3,
      lastSyncAt: '2026-11-18T15:00:00.000Z',
    });
    expect(await stage.jobResults()).toEqual(['ok']);
  });

  it('sends phones back by the scheme, and the web to a page that closes itself', async () => {
    const phone = await stage.user.post('/consents', { institutionId: BROKER, client: 'phone' });
    const answer = await fetch(`${phone.body.url}/authorise`, {
      method: 'POST',
      body: new URLSearchParams(),
      redirect: 'manual',
    });
    expect(answer.headers.get('location')).toBe('investmentconsolidation://consent');
    expect((await stage.consent(null)).returnUrl).toBe(`${stage.server.url}/consents/return`);
    expect((await stage.server.anonymous.get('/consents/return')).body).toContain('window.close()');
  });

  it("shows the consent page in the browser's language", async () => {
    const { url } = await stage.consent(null);
    const pageIn = async (language: string) =>
      (await fetch(url, { headers: { 'accept-language': language } })).text();
    expect(await pageIn('pt-BR,en;q=0.8')).toContain('>Autorizar<');
    expect(await pageIn('en-GB,pt;q=0.8')).toContain('>Authorise<');
  });

  it.each(['deny', null] as const)('leaves nothing behind when the answer is %s', async (answer) => {
    const refused = await linkWith(await stage.consent(answer));
    expect(refused).toMatchObject({ status: 409, body: { code: 'consent_not_given' } });
    await stage.settled();
    expect((await stage.user.get('/connections')).body).toEqual([]);
    expect(await stage.server.db.selectFrom('consents').selectAll().execute()).toEqual([]);
    expect(stage.broker.consents.size).toBe(0);
  });

  it('revokes a consent that is cancelled, started again or abandoned', async () => {
    expect((await stage.user.delete(`/consents/${(await stage.consent(null)).id}`)).status).toBe(204);
    await stage.consent(null);
    const abandoned = await stage.consent('authorise');
    await stage.after(29 * MINUTE);
    expect(stage.broker.consents.size).toBe(1);
    await stage.after(MINUTE);
    expect(stage.broker.consents.size).toBe(0);
    expect((await linkWith(abandoned)).status).toBe(404);
  });

  it('waits for an institution that confirms later', async () => {
    const consent = await stage.consent(null);
    connectorConsent().state = 'confirming';
    const path = `/connections/${(await linkWith(consent)).body.id}`;
    await stage.after(MINUTE);
    connectorConsent().state = 'granted';
    expect((await stage.read(path)).state).toBe('pending');
    await stage.settled();
    expect((await stage.read(path)).state).toBe('active');
    expect(await stage.jobResults()).toEqual(['ok']);
  });

  it('does not stay pending for ever', async () => {
    const consent = await stage.consent(null);
    connectorConsent().state = 'confirming';
    const path = `/connections/${(await linkWith(consent)).body.id}`;
    await stage.after(2 * MINUTE);
    expect(await stage.read(path)).toMatchObject({ state: 'error', errorCode: 'consent_timed_out' });
    expect(stage.broker.consents.size).toBe(0);
    expect((await stage.user.post(`${path}/sync`)).body.code).toBe('reconnect_needed');
  });

  it('ends in error when the first sync fails, and recovers on schedule', async () => {
    stage.standIn.setMode('fail');
    const path = await stage.link();
    expect(await stage.read(path)).toMatchObject({
      state: 'error',
      errorCode: 'connector_failed',
      holdings: 0,
    });
    stage.standIn.setMode('succeed');
    await stage.after(SIX_HOURS);
    expect(await stage.read(path)).toMatchObject({ state: 'active', errorText: null, holdings: 3 });
  });

  it('makes one connection of a request that is sent twice', async () => {
    const consent = await stage.consent('authorise');
    const replies = [...(await Promise.all([linkWith(consent), linkWith(consent)])), await linkWith(consent)];
    await stage.settled();
    const [only, ...others] = (await stage.user.get('/connections')).body;
    expect(others).toEqual([]);
    expect(replies.map(({ body }) => body.id)).toEqual([only.id, only.id, only.id]);
    expect(only).toMatchObject({ state: 'active', holdings: 3 });
  });

  it('reconnects in place, duplicates nothing and revokes the old consent', async () => {
    const path = await stage.link();
    const before = await stage.holdings();
    const [oldConsent] = stage.broker.consents.keys();
    expect(await stage.link()).toBe(path);
    expect(await stage.holdings()).toEqual(before);
    expect(stage.broker.consents.size).toBe(1);
    expect(stage.broker.consents.has(oldConsent)).toBe(false);
  });

  it('keeps a working link when a reconnect is denied', async () => {
    const path = await stage.link();
    await linkWith(await stage.consent('deny'));
    await stage.after(SIX_HOURS);
    expect(await stage.read(path)).toMatchObject({ state: 'active', holdings: 3 });
  });

  it("answers 404 for another user's consent and connection", async () => {
    const path = await stage.link();
    const { id } = await stage.consent('authorise');
    const other = await stage.server.signUp();
    const replies = [
      await other.post('/connections', { consentId: id }),
      await other.delete(`/consents/${id}`),
      await other.get(path),
      await other.post(`${path}/sync`),
      await other.delete(path),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
    expect((await other.get('/connections')).body).toEqual([]);
    expect((await linkWith({ id })).status).toBe(201);
  });

  it('refuses clearly what cannot be linked', async () => {
    const codeOf = async (body: unknown) => (await stage.user.post('/consents', body)).body.code;
    expect(await codeOf({ institutionId: 'xp', client: 'web' })).toBe('no_connector');
    expect(await codeOf({ institutionId: 'unlisted', client: 'web' })).toBe('not_found');
    expect(await codeOf({ institutionId: 'a\0b', client: 'web' })).toBe('invalid');
    expect(await codeOf({ institutionId: BROKER, client: 7 })).toBe('invalid');
    expect((await stage.user.post('/connections', [])).status).toBe(400);
    stage.server.context.settings.connectors.get(BROKER)!.secret = 'not the secret';
    expect(await codeOf({ institutionId: BROKER, client: 'web' })).toBe('connector_failed');
  });
});
