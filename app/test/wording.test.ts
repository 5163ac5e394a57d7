import { english } from '../src/i18n/english';
import { portuguese } from '../src/i18n/portuguese';
import { translatorFor } from '../src/i18n/translator';
import { notationFor } from '../src/utils/notation';

const placeholders = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [`${path}${key.replace('_feminine', '')} ${(text.match(/{{\w+}}/g) ?? []).sort()}`]
      : placeholders(text, `${path}${key}.`),
  );

test('both languages have the same texts with the same placeholders', () => {
  expect(new Set(placeholders(portuguese))).toEqual(new Set(placeholders(english)));
});

test("a user's text is inserted as it is", () => {
  const name = '$t(appName) {{name}} <b>&';
  expect(translatorFor('en')('holding.update', { name })).toBe(`Update ${name}`);
});

test('figures are written by language, and a change too small to show has no sign', () => {
  const [en, pt] = [notationFor('en', 'R$', 'US'), notationFor('pt-BR', 'BRL', 'BR')];
  const written = [
    en.reais(123_456_789),
    pt.signedReais(-5),
    en.price(123.456789),
    pt.price(0.005),
    en.signedPercent(-0.00001),
    pt.signedPercent(12.3456),
    pt.date('2026-03-05'),
  ];
  expect(written.map((text) => text.replace('\u00a0', ' '))).toEqual([
    'R$ 1,234,567.89',
    '−BRL 0,05',
    'R$ 1.23456789',
    'BRL 0,00005',
    '0.00%',
    '+1.234,56%',
    '05/03/2026',
  ]);
});
