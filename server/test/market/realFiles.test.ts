import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DATABASES } from '../support/databases';
import { startTestServer } from '../support/testServer';
import { INDEX, RATE } from './marketFiles';

// The publishers' real files are not part of the project. These checks exist only where they lie beside it.
const SHARED = fileURLToPath(new URL('../../../../shared/', import.meta.url));
const hasRealFiles = existsSync(`${SHARED}market-files`);
if (!hasRealFiles)
  console.log('Left out the checks on real market files: there is no ../shared/market-files.');

const realFile = (name: string) => readFileSync(`${SHARED}market-files/${name}`);

describe.each(hasRealFiles ? DATABASES : [])('real market files on %s', (database) => {
  let server, operator;

  beforeAll(async () => {
    server = await startTestServer(database);
    operator = await server.operator();
  });
  afterAll(() => server.close());

  it.each([
    ['cdi-central-bank-site', RATE, 3627, { 2022: '12.39', 2023: '13.04' }, {}],
    ['cdi-plain', RATE, 5912, { 2023: '13.04', 2024: '10.88' }, {}],
    ['selic-central-bank-api', RATE, 249, { 2023: '13.04' }, {}],
    ['ipca-central-bank-site', RATE, 36, { 2021: '10.06' }, { '2021-12-31': 0.73 }],
    ['ibovespa-investing', INDEX, 1501, { 2023: '22.28', 2024: '-10.36' }, { '2026-01-09': 163370 }],
    ['ibovespa-yahoo', INDEX, 7640, {}, { '2024-03-08': 127071 }],
    ['ibovespa-b3-grid', INDEX, 161, {}, { '2021-08-25': 120817.71 }],
  ])('%s', async (name, kind, points, percentByYear, valueByDate) => {
    const upload = (asKind: string) =>
      operator.post(`/admin/benchmarks?code=${name.slice(0, 20)}&kind=${asKind}`, realFile(`${name}.csv`));
    expect((await upload(kind === RATE ? INDEX : RATE)).body.code).toBe('file_refused');
    const { body } = await upload(kind);
    expect(body.points).toBe(points);

    const lastPoint = async (query: string) =>
      (await operator.get(`/benchmarks/${body.id}/points?${query}`)).body.at(-1);
    for (const [year, percent] of Object.entries(percentByYear)) {
      const point = await lastPoint(`from=${Number(year) - 1}-12-31&to=${year}-12-31`);
      expect((100 * point.return).toFixed(2)).toBe(percent);
    }
    for (const [date, value] of Object.entries(valueByDate)) {
      expect(await lastPoint(`to=${date}`)).toMatchObject({ date, value });
    }
  });

  it('refuses the truncated COTAHIST, and loads the whole one', async () => {
    const refused = await operator.post('/admin/prices', realFile('COTAHIST_D04012016_truncated.TXT'));
    expect(refused.body.message).toMatch(/incomplete.*506.*1745/);
    expect((await operator.get('/prices/ABCB4?date=2016-01-04')).status).toBe(404);

    expect((await operator.post('/admin/prices', realFile('COTAHIST_D08112024.ZIP'))).body.tickers).toBe(
      1341,
    );
    for (const [ticker, priceCents] of Object.entries({ PETR4: 3618, HGLG11: 15430, FNAM11: 0.036 })) {
      expect((await operator.get(`/prices/${ticker}?date=2024-11-08`)).body).toEqual({
        date: '2024-11-08',
        priceCents,
      });
    }
  });

  it("gives a real portfolio's figures for every year", async () => {
    const { holdings, years } = JSON.parse(readFileSync(`${SHARED}cases/real-portfolio.json`, 'utf8'));
    const investor = await server.signUp();
    for (const holding of holdings) expect((await investor.post('/holdings', holding)).status).toBe(201);
    // Read once before the import, so that snapshots made without the closes would show.
    await investor.get('/periods');
    expect((await operator.post('/admin/prices', realFile('closes.csv'))).body).toMatchObject({
      tickers: 4,
      points: 6612,
    });

    const periods = (await investor.get('/periods')).body;
    for (const [year, figures] of Object.entries(years)) {
      expect(periods.find(({ period }) => period === year)).toMatchObject({
        ...figures,
        return: expect.closeTo(figures.return, 9),
      });
    }
  });
});
