import type { Connection } from '@consolidation/core';
import { afterEach, beforeEach } from 'vitest';
import type { Feed } from '../../src/connections/protocol';
import { readHoldings } from '../../src/holdings/readHoldings';
import { addStandInInstitutions, startStandIn } from '../../src/standIn/startStandIn';
import type { Client } from '../support/Client';
import type { DatabaseKind } from '../support/databases';
import { NOW, startTestServer } from '../support/testServer';

export const BROKER = 'exemplo-corretora';
export const MINUTE = 60_000;
export const SIX_HOURS = 360 * MINUTE;
export const DAY = 4 * SIX_HOURS;

async function startStage(kind: DatabaseKind) {
  let now = () => Date.parse(NOW);
  const standIn = await startStandIn({ clock: () => now() });
  const env = { CONNECTORS: JSON.stringify(standIn.connectors) };
  const server = await startTestServer(kind, { env });
  now = () => server.clock.now;
  await addStandInInstitutions(server.db);
  const user = await server.signUp();
  const broker = standIn.institutions[BROKER];
  const settled = () => server.context.background.settled();

  async function consent(answer: 'authorise' | 'deny' | null, who: Client = user, institutionId = BROKER) {
    const { body } = await who.post('/consents', { institutionId, client: 'web' });
    if (answer) await standIn.answer(body.url, answer);
    return body as { id: string; url: string; returnUrl: string };
  }

  return {
    env,
    standIn,
    broker,
    server,
    user,
    settled,
    consent,
    /** Returns the connection's path once its first sync has ended. */
    async link(who: Client = user, institutionId = BROKER): Promise<string> {
      const { id } = await consent('authorise', who, institutionId);
      const { body } = await who.post('/connections', { consentId: id });
      await settled();
      return `/connections/${body.id}`;
    },
    read: async (path: string): Promise<Connection> => (await user.get(path)).body,
    after(ms: number): Promise<void> {
      server.clock.advance(ms);
      return server.tick();
    },
    /** As stored, with their ledgers. */
    holdings: () => readHoldings(server.db, user.id),
    jobResults: async () =>
      (await server.db.selectFrom('sync_jobs').select('result').orderBy('started_at').execute()).map(
        ({ result }) => result,
      ),
    setFeed(feed: Partial<Feed>): void {
      broker.feed = () => ({ holdings: [], transactions: [], complete: true, ...feed });
    },
    /** Makes the next read of the broker's feed wait. `reached` resolves when a sync is stuck in it. */
    stallNextRead() {
      const { feed } = broker;
      let release = () => {};
      const released = new Promise<void>((resolve) => (release = resolve));
      const reached = new Promise<void>((resolve) => {
        broker.feed = async () => {
          broker.feed = feed;
          resolve();
          await released;
          return feed();
        };
      });
      return { reached, release };
    },
    async close(): Promise<void> {
      await standIn.close();
      await server.close();
    },
  };
}

/** A server, the stand-in and a signed-in investor, new for each test. */
export function linkStage(kind: DatabaseKind) {
  const stage = {} as Awaited<ReturnType<typeof startStage>>;
  beforeEach(async () => void Object.assign(stage, await startStage(kind)));
  afterEach(() => stage.close());
  return stage;
}
