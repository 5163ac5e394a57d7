import { toDay } from '@consolidation/core';
import { frameOf } from '../src/components/charts/plot/frame';
import { markerPath } from '../src/components/charts/plot/markers';
import { strokesOf } from '../src/components/charts/plot/plotData';
import { labelWidth } from '../src/utils/labelWidth';
import { notationFor } from '../src/utils/notation';

const english = notationFor('en', 'R$', 'US');
const portuguese = notationFor('pt-BR', 'R$', 'BR');
const to = toDay('2026-11-18');

const plot = (values, unit = 'return') => ({
  span: { from: to - values.length + 1, to },
  unit,
  lines: [{ key: 'main', slot: 0, values: Float64Array.from(values) }],
});
const ramp = (days, first, last) =>
  Array.from({ length: days + 1 }, (_, day) => first + ((last - first) * day) / days);
const levels = (data, write = english) =>
  frameOf(data, 324, 212, 1, write).levels.map(({ label }) => label.replace('\u00a0', ' '));
const dates = (days) =>
  frameOf(plot(ramp(days, 0, 0.1)), 324, 212, 1, english).dates.map(({ label }) => label);

test.each([
  ['an ordinary', ramp(30, 0, 0.137), ['0%', '2.5%', '5.0%', '7.5%', '10.0%', '12.5%', '15.0%']],
  ['a flat', ramp(30, 0, 0), ['−0.10%', '−0.05%', '0%', '0.05%', '0.10%']],
  ['a tiny', ramp(6, 0, 0.0015), ['0%', '0.05%', '0.10%', '0.15%']],
  ['an all-negative', ramp(30, 0, -0.38), ['−40%', '−30%', '−20%', '−10%', '0%']],
  ['a two-point', [0, 0.25], ['0%', '5%', '10%', '15%', '20%', '25%']],
  ['a +5,000%', ramp(900, 0, 50), ['0%', '1,000%', '2,000%', '3,000%', '4,000%', '5,000%']],
])('%s series gets round ticks that include zero', (_, values, expected) => {
  expect(levels(plot(values))).toEqual(expected);
});

test('a line that barely dips below a tick does not cost a whole step, and stays inside the plot', () => {
  const data = plot([0, -0.26, 0.81]);
  const frame = frameOf(data, 324, 212, 1, english);
  expect(levels(data)).toEqual(['−25%', '0%', '25%', '50%', '75%']);
  expect(frame.y(-0.26)).toBeLessThan(frame.bottom);
  expect(frame.y(0.81)).toBeGreaterThan(frame.top);
});

test('money ticks are short, distinct and in the language', () => {
  expect(levels(plot(ramp(9, 0, 1.9e8), 'cents'), portuguese)).toEqual([
    '0',
    '0,5 mi',
    '1,0 mi',
    '1,5 mi',
    '2,0 mi',
  ]);
  expect(levels(plot(ramp(9, 1_000_000, 1_085_000), 'cents'))).toEqual([
    '10.0k',
    '10.2k',
    '10.4k',
    '10.6k',
    '10.8k',
  ]);
  expect(levels(plot(ramp(9, 0.005, 0.007), 'cents'))).toEqual([
    '0.000050',
    '0.000055',
    '0.000060',
    '0.000065',
    '0.000070',
  ]);
  expect(levels(plot([0, 0], 'cents'))[0]).toBe('0');
});

test('date labels suit the span', () => {
  expect(dates(1)).toEqual(['Nov 17', 'Nov 18']);
  expect(dates(30)).toEqual(['Oct 19', 'Oct 26', 'Nov 2', 'Nov 9', 'Nov 16']);
  expect(dates(365)).toEqual(['2026', 'Mar', 'May', 'Jul', 'Sep', 'Nov']);
  expect(dates(3650)).toEqual(['2018', '2020', '2022', '2024', '2026']);
});

test.each([
  [254, 1],
  [254, 2],
  [694, 1],
  [694, 2],
])('at width %i and text scale %i no label leaves the plot or touches another', (width, scale) => {
  for (const days of [1, 2, 6, 13, 31, 60, 76, 120, 200, 365, 500, 730, 1825, 3650, 13_000]) {
    const frame = frameOf(plot(ramp(days, 0, 50)), width, 272, scale, portuguese);
    const edges = frame.dates.flatMap(({ centre, label }) =>
      [-1, 1].map((side) => centre + (side * labelWidth(label, frame.fontSize)) / 2),
    );
    const rounded = [0, ...edges, width].map((edge) => Math.round(edge) + 0);
    expect(frame.dates.length).toBeGreaterThan(0);
    expect(rounded).toEqual([...rounded].sort((a, b) => a - b));
    expect(frame.y(frame.levels[0].at) - frame.y(frame.levels[1].at)).toBeGreaterThan(frame.fontSize * 1.5);
  }
});

test('thinning keeps both ends, and every peak and trough', () => {
  const values = ramp(3650, 0, 1);
  values[1234] = 9;
  values[1235] = -4;
  const { solid } = strokesOf(plot(values).lines[0]);
  expect(solid.length).toBeLessThanOrEqual(402);
  expect(solid).toEqual(
    expect.arrayContaining([
      { x: 0, y: 0 },
      { x: 1234, y: 9 },
      { x: 1235, y: -4 },
      { x: 3650, y: 1 },
    ]),
  );
});

test('estimated days are dashed up to their known neighbours, and a late line starts at its first point', () => {
  const { solid, dashed } = strokesOf({
    values: Float64Array.of(NaN, 1, 2, 3, 4, 5),
    estimated: Uint8Array.of(0, 0, 0, 1, 0, 0),
  });
  expect(solid.map(({ y }) => y)).toEqual([1, 2, null, 4, 5]);
  expect(dashed.map(({ y }) => y)).toEqual([2, 3, 4]);
});

test('the portfolio and six benchmarks each have a marker of their own', () => {
  expect(new Set([0, 1, 2, 3, 4, 5, 6].map((slot) => markerPath(slot, 0, 0))).size).toBe(7);
});
