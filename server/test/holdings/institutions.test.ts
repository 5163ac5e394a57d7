import { describe, expect, it } from 'vitest';
import { DATABASES } from '../support/databases';
import { shares } from '../support/entries';
import { serverForEach } from '../support/serverForEach';

describe.each(DATABASES)('the list of institutions, on %s', (kind) => {
  const CONNECTORS = JSON.stringify({ known: { url: 'http://127.0.0.1:1', secret: 'never called' } });
  const server = serverForEach(kind, { env: { CONNECTORS } });
  const listed = async () => (await server.user.get('/institutions')).body;

  it('starts with well-known names, none of them linkable', async () => {
    const institutions = await listed();
    expect(institutions.map(({ name }) => name)).toEqual(expect.arrayContaining(['Itaú', 'Nubank', 'XP']));
    expect(institutions.filter(({ connectorCode, linkable }) => connectorCode || linkable)).toEqual([]);
  });

  it('takes a name once, and is linkable only with a connector that is set', async () => {
    const operator = await server.operator();
    const add = async (name: string, connectorCode?: string) =>
      (await operator.post('/admin/institutions', { name, kind: 'bank', connectorCode })).body;
    expect((await add('Banco A', 'known')).linkable).toBe(true);
    expect((await add('Banco B', 'unknown')).linkable).toBe(false);
    expect((await add(' itau ')).code).toBe('name_taken');
  });

  it('shows a new name in portfolios at once, and hides one switched off', async () => {
    await server.user.post('/holdings', shares({ institutionId: 'xp' }));
    const names = async () =>
      (await server.user.get('/portfolio')).body.byInstitution.map(({ name }) => name);
    expect(await names()).toEqual(['XP']);
    const operator = await server.operator();
    await operator.put('/admin/institutions/xp', { name: 'XP Inc', kind: 'broker', active: false });
    expect(await names()).toEqual(['XP Inc']);
    expect((await listed()).map(({ id }) => id)).not.toContain('xp');
    expect((await operator.get('/admin/institutions')).body.map(({ id }) => id)).toContain('xp');
  });
});
