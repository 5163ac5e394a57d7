import { ledgerOf, toDay } from '@consolidation/core';
import { readHolding } from '../src/screens/holding/readHolding';
import { blankHolding, blankTrade, typedHoldingOf } from '../src/screens/holding/typedHolding';
import { notationFor } from '../src/utils/notation';

const TODAY = '2026-11-18';
const portuguese = notationFor('pt-BR', 'R$', 'BR');
const read = (typed, write = portuguese) =>
  readHolding(typed, [{ id: 'xp-id', name: 'XP' }], toDay(TODAY), write);

function problemsOf(typed, write) {
  try {
    return read(typed, write) && {};
  } catch (error) {
    return error.fields;
  }
}

const typedStock = (changes = {}, units = {}) => ({
  ...blankHolding(' xp '),
  name: 'Abcd',
  ticker: ' abcd3 ',
  quantity: '2.500',
  startDate: '5/3/2026',
  units: { cost: 'R$ 20', todays: '1234,5', marks: [], trades: [], ...units },
  ...changes,
});

test('Brazilian spellings are read, and a typed name finds the listed institution', () => {
  expect(read(typedStock()).entry).toMatchObject({
    ticker: 'ABCD3',
    quantity: '2500',
    avgCostCents: 2000,
    priceCents: 123_450,
    startDate: '2026-03-05',
    institutionId: 'xp-id',
  });
});

test('a date with two meanings gets a message where the region does not settle it', () => {
  expect(problemsOf(typedStock({ quantity: '1' }), notationFor('en', 'R$', 'GB'))).toEqual({
    startDate: 'ambiguous_date',
  });
});

test('an empty form names every missing field at once', () => {
  expect(problemsOf(blankHolding())).toEqual({
    name: 'required',
    institution: 'institution_required',
    quantity: 'required',
    'units.cost': 'required',
    startDate: 'required',
  });
});

test("a rule's error lands on the row that breaks it", () => {
  const sell = { ...blankTrade('sell'), date: '6/3/2026', quantity: '2.501', priceCents: '20' };
  expect(problemsOf(typedStock({}, { trades: [sell] }))).toEqual({
    'units.trades.0.quantity': 'sell_exceeds_held',
  });
  expect(problemsOf(typedStock({}, { marks: [{ date: '18/11/2026', cents: '9' }] }))).toEqual({
    'units.marks.0.date': 'date_repeated',
  });
});

const common = {
  name: 'Any',
  ticker: null,
  institutionFreeText: 'Mine',
  startDate: '2026-03-02',
  heldBefore: true,
};
const ENTRIES = [
  {
    ...common,
    assetClass: 'crypto',
    quantity: '1234.567',
    avgCostCents: 123.456789,
    prices: [
      { date: '2026-04-03', priceCents: 0.007 },
      { date: TODAY, priceCents: 100_000 },
    ],
    trades: [
      { type: 'buy', date: '2026-04-01', quantity: '1.005', priceCents: 112.3 },
      { type: 'split', date: '2026-08-03', from: 10, to: 11 },
    ],
  },
  {
    ...common,
    assetClass: 'pension',
    investedCents: 123_456_789,
    balances: [{ date: '2026-06-30', valueCents: 100_000 }],
    trades: [{ type: 'withdrawal', date: '2026-09-01', amountCents: 50_001 }],
  },
];

test.each([portuguese, notationFor('en', 'BRL', null)])(
  'opening a holding and saving it changes nothing in $language',
  (write) => {
    for (const entry of ENTRIES) {
      const expected = ledgerOf(entry, toDay(TODAY));
      expect(read(typedHoldingOf(entry, 'Mine', TODAY, write), write).ledger).toEqual(expected);
    }
  },
);
