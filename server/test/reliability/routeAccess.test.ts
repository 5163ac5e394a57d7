import type { FastifyInstance } from 'fastify';
import { subscribe } from 'node:diagnostics_channel';
import { describe, expect, it } from 'vitest';
import { linkStage } from '../connections/linkStage';
import type { Client } from '../support/Client';
import { DATABASES } from '../support/databases';
import { shares } from '../support/entries';
import { everyRow } from '../support/everyRow';

type Owned = 'holding' | 'connection' | 'consent' | 'notice';

/** Who may call each route. A kind of record means a signed-in user, who must own the one that it names. */
const ACCESS: Record<string, 'anyone' | 'signed in' | 'operator' | Owned> = {
  'GET /health': 'anyone',
  'POST /auth/sign-up': 'anyone',
  'POST /auth/sign-in': 'anyone',
  'POST /auth/refresh': 'anyone',
  'POST /auth/sign-out': 'anyone',
  'POST /auth/password-reset': 'anyone',
  'POST /auth/password-reset/confirm': 'anyone',
  'POST /usage': 'anyone',
  'GET /consents/return': 'anyone',
  'GET /me': 'signed in',
  'PATCH /me': 'signed in',
  'GET /institutions': 'signed in',
  'GET /holdings': 'signed in',
  'POST /holdings': 'signed in',
  'GET /holdings/:id': 'holding',
  'PUT /holdings/:id': 'holding',
  'GET /holdings/:id/prices': 'holding',
  'GET /transactions': 'holding',
  'DELETE /holdings/:id': 'holding',
  'GET /portfolio': 'signed in',
  'GET /snapshots': 'signed in',
  'GET /periods': 'signed in',
  'GET /history': 'signed in',
  'GET /benchmarks': 'signed in',
  'GET /benchmarks/:id/series': 'signed in',
  'GET /benchmarks/:id/points': 'signed in',
  'GET /prices/:ticker': 'signed in',
  'POST /consents': 'signed in',
  'POST /connections': 'consent',
  'DELETE /consents/:id': 'consent',
  'GET /connections': 'signed in',
  'GET /connections/:id': 'connection',
  'POST /connections/:id/sync': 'connection',
  'DELETE /connections/:id': 'connection',
  'GET /notices': 'signed in',
  'DELETE /notices/:id': 'notice',
  'GET /admin/institutions': 'operator',
  'POST /admin/institutions': 'operator',
  'PUT /admin/institutions/:id': 'operator',
  'POST /admin/benchmarks': 'operator',
  'DELETE /admin/benchmarks/:id': 'operator',
  'GET /admin/prices': 'operator',
  'POST /admin/prices': 'operator',
  'DELETE /admin/prices/:ticker': 'operator',
  'GET /admin/market-files': 'operator',
  'GET /admin/sync-failures': 'operator',
  'GET /admin/usage': 'operator',
  'DELETE /me': 'signed in',
};

const routesFor = (wanted: (access: string) => boolean) =>
  Object.keys(ACCESS).filter((route) => wanted(ACCESS[route]));

function call(client: Client, route: string, id = 'none', body: unknown = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern === '/transactions' ? `${pattern}?holdingId=${id}` : pattern.replace(/:\w+/, id);
  return client.request(method, path, ['GET', 'DELETE'].includes(method) ? undefined : body);
}

async function routesAnswering(client: Client, status: number): Promise<string[]> {
  const routes: string[] = [];
  for (const route of Object.keys(ACCESS))
    if ((await call(client, route)).status === status) routes.push(route);
  return routes;
}

// The stand-in connector is a Fastify server too, so the routes are kept by server.
const registered: string[][] = [];
subscribe('fastify.initialization', (message) => {
  const routes: string[] = [];
  registered.push(routes);
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') routes.push(`${method} ${url}`);
  });
});

describe.each(DATABASES)('access to every route, on %s', (kind) => {
  const stage = linkStage(kind);

  it('is stated in the table', () => {
    expect(registered.at(-1)!.toSorted()).toEqual(Object.keys(ACCESS).sort());
  });

  it.each(['no token', 'a token with no signature'])(
    'is refused with %s, unless it is open',
    async (which) => {
      const { anonymous } = stage.server;
      if (which !== 'no token') anonymous.accessToken = stage.user.accessToken!.replace(/[^.]*$/, '');
      // A refresh with no refresh token is a 401 of its own.
      const refused = (await routesAnswering(anonymous, 401)).filter(
        (route) => route !== 'POST /auth/refresh',
      );
      expect(refused).toEqual(routesFor((access) => access !== 'anyone'));
    },
  );

  it('is refused to an investor where it is the operator’s', async () => {
    expect(await routesAnswering(stage.user, 403)).toEqual(routesFor((access) => access === 'operator'));
    expect(await routesAnswering(await stage.server.operator(), 403)).toEqual([]);
  });

  it('finds nothing of another user’s, even for the operator', async () => {
    const { server, user } = stage;
    const ids: Record<string, string> = {
      holding: (await user.post('/holdings', shares())).body.id,
      connection: (await stage.link()).split('/')[2],
      consent: (await stage.consent('authorise')).id,
      notice: 'notice',
    };
    await server.db
      .insertInto('notices')
      .values({ id: ids.notice, user_id: user.id, created_at: 0, content: '{}' })
      .execute();
    const others = [await server.signUp(), await server.operator()];
    await stage.settled();
    const before = await everyRow(server.db);
    for (const other of others) {
      for (const route of routesFor((access) => access in ids)) {
        const id = ids[ACCESS[route]];
        const { status } = await call(
          other,
          route,
          id,
          ACCESS[route] === 'consent' ? { consentId: id } : shares(),
        );
        expect({ route, status }).toEqual({ route, status: 404 });
      }
    }
    expect(await everyRow(server.db)).toEqual(before);
    for (const list of ['/holdings', '/transactions', '/snapshots', '/connections', '/notices'])
      expect((await others[0].get(list)).body).toEqual([]);
  });

  it('never answers bad input with a 5xx', async () => {
    const operator = await stage.server.operator();
    const wrongValues = [null, [], 1e308, 'a\u0000b', '\ud800', { toString: 1 }];
    const fields = ['email', 'password', 'code', 'refreshToken', 'name', 'pushToken', 'consentId', 'country'];
    const bodies = wrongValues.flatMap((value) => [
      value,
      Object.fromEntries(fields.map((field) => [field, value])),
    ]);
    for (const route of Object.keys(ACCESS).filter((each) => each !== 'DELETE /me')) {
      const replies = [
        ...(await Promise.all(['%00', '%ff', 'x'.repeat(300)].map((id) => call(operator, route, id)))),
        ...(await Promise.all(bodies.map((body) => call(operator, route, 'none', body)))),
        await call(operator, `${route}?from=1&from=2&month=1&month=2&date=1&date=2&code=1&code=2`),
      ];
      expect({ route, failed: replies.filter(({ status }) => status >= 500) }).toEqual({ route, failed: [] });
    }
  });
});
