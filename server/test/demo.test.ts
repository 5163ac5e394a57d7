import { expect, it, onTestFinished } from 'vitest';
import { SAMPLE_INVESTOR, seedDemo } from '../src/demo/seedDemo';
import { Client } from './support/Client';
import { startTestServer } from './support/testServer';

it.each([
  ['a weekday', '2026-11-18T15:00:00Z'],
  ["New Year's Day", '2027-01-01T15:00:00Z'],
  ["a month's last day, on a Sunday", '2027-02-28T15:00:00Z'],
  ['a leap day', '2028-02-29T15:00:00Z'],
])('fills the demo with marked samples on %s', async (_, now) => {
  const server = await startTestServer('sqlite', { now });
  onTestFinished(server.close);
  await seedDemo(server);
  const investor = await new Client(server.url).signIn(SAMPLE_INVESTOR.email, SAMPLE_INVESTOR.password);

  const { body: positions } = await investor.get('/holdings');
  const count = (flag) => positions.filter((position) => position[flag]).length;
  expect(['stale', 'closed', 'needsPrice', 'suspectedSplit'].map(count)).toEqual([1, 1, 0, 0]);

  const { body: portfolio } = await investor.get('/portfolio?range=ALL');
  const { body: benchmarks } = await investor.get('/benchmarks');
  expect(benchmarks.map(({ code }) => code)).toEqual(['CDI', 'IBOV', 'IFIX', 'IPCA', 'SP500']);
  expect(benchmarks.filter(({ firstDate }) => firstDate > portfolio.from)).toEqual([]);
  for (const { name } of [...benchmarks, ...portfolio.byInstitution]) expect(name).toMatch(/\(sample\)$/);
});
