import { describe, expect, it } from 'vitest';
import { cotahist, INDEX, lines, quote, RATE, seriesIn, zipOf } from './marketFiles';

const LEVELS = [
  ['2024-01-02', 1200.5],
  ['2024-01-15', 1210.25],
];
const RATES = [
  ['2024-01-02', 0.04],
  ['2024-01-03', 0.05],
];
const MONTHLY_RATES = [
  ['2024-01-31', 0.4],
  ['2024-02-29', -0.1],
];
const GRID_HEADER = 'Dia;Jan;Fev;Mar;Abr;Mai;Jun;Jul;Ago;Set;Out;Nov;Dez';

describe("the publishers' shapes", () => {
  it("reads the central bank's site, footer and all", async () => {
    const file = lines(
      'Data;12 - Taxa de juros - CDI - % a.d.',
      '02/01/2024;0,040',
      '03/01/2024;0,050',
      'Fonte;Cetip',
    );
    expect(await seriesIn(file, RATE)).toEqual(RATES);
  });

  it("reads the central bank's API", async () => {
    expect(await seriesIn('"data";"valor"\r\n"02/01/2024";"0,04"\r\n"03/01/2024";"0,05"\r\n', RATE)).toEqual(
      RATES,
    );
  });

  it('dates a monthly rate in Latin-1 on each last day', async () => {
    const file = lines(
      'Data;433 - Índice de preços - Var. % mensal',
      '01/2024;0,40',
      '02/2024;-0,10',
      'Fonte;IBGE',
    );
    expect(await seriesIn(Buffer.from(file, 'latin1'), RATE)).toEqual(MONTHLY_RATES);
  });

  it('moves a monthly rate dated on each 1st to the last day, but not index levels', async () => {
    expect(await seriesIn(lines('data;valor', '01/01/2024;0,40', '01/02/2024;-0,10'), RATE)).toEqual(
      MONTHLY_RATES,
    );
    expect(await seriesIn(lines('data;valor', '01/01/2024;100,5', '01/02/2024;101'), INDEX)).toEqual([
      ['2024-01-01', 100.5],
      ['2024-02-01', 101],
    ]);
  });

  it.each(['utf8', 'latin1'] as const)(
    "settles Investing.com Brasil's numbers by its other columns, in %s",
    async (encoding) => {
      const file = lines(
        '"Data","Último","Abertura","Máxima","Mínima","Vol.","Var%"',
        '"03.01.2024","121.370","120.938","122.263","120.638","8,30B","0,27%"',
        '"02.01.2024","120.936","119.975","120.936","119.748","","-0,59%"',
      );
      expect(await seriesIn(Buffer.from(file, encoding), INDEX)).toEqual([
        ['2024-01-02', 120936],
        ['2024-01-03', 121370],
      ]);
    },
  );

  it("reads Investing.com's English edition month first", async () => {
    const file = lines(
      '\ufeff"Date","Price","Open","High","Low","Vol.","Change %"',
      '"01/03/2024","121,370","120,938","122,263","120,638","8.30B","0.27%"',
      '"01/02/2024","120,936","119,975","120,936","119,748","8.61M","-0.59%"',
    );
    expect(await seriesIn(file, INDEX)).toEqual([
      ['2024-01-02', 120936],
      ['2024-01-03', 121370],
    ]);
  });

  it("takes Yahoo's Close and skips its null rows", async () => {
    const file = lines(
      'Date,Open,High,Low,Close,Adj Close,Volume',
      '2024-01-01,null,null,null,null,null,null',
      '2024-01-02,1.0,2.0,3.0,1200.500000,4.0,0',
      '2024-01-15,1.0,2.0,3.0,1210.250000,4.0,900',
    );
    expect(await seriesIn(file, INDEX)).toEqual(LEVELS);
  });

  it("reads B3's grid, also two years in one file", async () => {
    const year = (title: string, ...rows: string[]) =>
      lines(title, GRID_HEADER, '', ...rows, 'MÍNIMO;1,00;;;;;;;;;;;', 'MÁXIMO;9,00;;;;;;;;;;;');
    const file =
      year('IBOVESPA - 2023', '29;;;;;;;;;;;;1.190,00') +
      year('IBOVESPA - 2024', '2;1.200,50;;;;;;;;;;;', '15;1.210,25;;;;;;;;;;;');
    expect(await seriesIn(Buffer.from(file, 'latin1'), INDEX)).toEqual([['2023-12-29', 1190], ...LEVELS]);
  });
});

describe('a file as people save it', () => {
  it.each([
    ['no header', lines('2024-01-02,1200.5', '2024-01-15,1210.25')],
    ['no header and decimal commas', lines('02/01/2024;1200,5', '15/01/2024;1210,25')],
    ['unknown names', lines('quando,ibov', '2024-01-02,1200.5', '2024-01-15,1210.25')],
    ['swapped columns', lines('value,date', '1210.25,2024-01-15', '1200.5,2024-01-02')],
    ['a column of notes', lines('date,ibov,notes', '2024-01-02,1200.5,"a, b"', '2024-01-15,1210.25')],
    ['tabs and month names', lines('Date\tValue', '2 Jan 2024\t1,200.50', 'Jan 15, 2024\t1,210.25')],
    ['month-first dates', lines('date,value', '1/2/2024,1200.5', '1/15/2024,1210.25')],
    ['times of day', lines('date,value', '2024-01-02 00:00:00-03:00,1200.5', '2024-01-15T00:00:00Z,1210.25')],
    ['exponents', lines('date,value', '2024-01-02,1.2005e3', '2024-01-15,1.21025E+03')],
    [
      'spaces around quotes',
      lines('"date" , "value" ', '"2024-01-02" , "1200,5" ', '"2024-01-15" , "1210,25"'),
    ],
    ['mixed line ends', 'date,value\r2024-01-02,1200.5\r\n\n  \n,\n2024-01-15,1210.25'],
    ['UTF-16', Buffer.from('\ufeffdate\tvalue\r\n2024-01-02\t1200.5\r\n2024-01-15\t1210.25\r\n', 'utf16le')],
    [
      'titles, units and a total',
      lines(
        'sep=;',
        'My "index", 2024',
        'Exported;2024-03-01',
        '',
        'date;value',
        ';points',
        '2024-01-02;1200.5',
        '2024-01-15;1210.25',
        'Total;2410.75',
      ),
    ],
    [
      'two overlapping files joined',
      lines(
        'date,value',
        '2024-01-02,1200.5',
        'Fonte,B3',
        'date,value',
        '2024-01-02,1200.50',
        '2024-01-15,1210.25',
      ),
    ],
    ['the header sorted to the end', lines('2024-01-02,1200.5', '2024-01-15,1210.25', 'date,value')],
  ])('%s', async (_, file) => {
    expect(await seriesIn(file, INDEX)).toEqual(LEVELS);
  });

  it('zipped', async () => {
    const file = await zipOf({ 'a.csv': lines('date,value', '2024-01-02,0.04%', '2024-01-03,0.05%') });
    expect(await seriesIn(file, RATE)).toEqual(RATES);
  });

  it('keeps rates that are high, zero or negative, and rules out a thousand per cent', async () => {
    const file = lines('date,value', '1990-02-19,3.626', '1990-02-20,0', '1990-02-21,-1.250');
    expect((await seriesIn(file, RATE)).map(([, value]) => value)).toEqual([3.626, 0, -1.25]);
  });
});

describe('a refusal names the line and the cause', () => {
  const good = '2024-01-15,1210.25';

  it.each([
    ['an ambiguous date', ['date,value', '01/01/2024,100', '01/02/2024,101'], 3, /ambiguous/],
    ['both date orders', ['date,value', '13/01/2024,100', '01/14/2024,101'], 3, /other way round/],
    ['a year that could be a day', ['date,value', '24-01-15,100'], 2, /four digits/],
    ['days among months', ['date,value', '01/2024,100', good], 3, /mix/],
    ['an ambiguous number', ['date;value', '2024-01-02;998', '2024-01-03;1.002'], 3, /1.002 or 1002/],
    ['both decimal marks', ['date;value', '2024-01-02;99.5', '2024-01-03;99,6'], 3, /decimal mark/],
    ['two values for a date', ['date,value', good, '2024-01-02,1', '2024-01-15,2'], 4, /2024-01-15.*line 2/],
    ['a broken first row', ['date,value', '2024-02-30,100', good], 2, /not a date/],
    ['a broken first row and no header', ['2024-02-30,100', good], 1, /not a date/],
    ['a first row without its date', ['date,value', ',100', good], 2, /date is missing/],
    ['a row above the header', ['2024-13-01,100', 'date,value', good], 1, /not a date/],
    ['a last row cut in its date', ['date,value', good, '2024-0'], 3, /too few cells/],
    ['a last row cut before its value', ['date,value', good, '2024-01-16,'], 3, /value is missing/],
    ['a last row with a word for a date', ['date,value', good, 'yesterday,100'], 3, /not a date/],
    ['a last row with another delimiter', ['date,value', good, '2024-01-16;100'], 3, /too few cells/],
    [
      'a row cut in its value',
      ['date,close,volume', `${good},5`, '2024-01-16,1,5', '2024-01-17,12'],
      4,
      /too few/,
    ],
    ['words between the rows', ['date,value', good, 'oops,none', '2024-01-16,100'], 3, /not a row of data/],
    ['a word for a value', ['date,value', '2024-01-02,#N/A', good], 2, /not a number/],
    ['a value without end', ['date,value', good, '2024-01-16,1e999'], 3, /cannot be an index level/],
    ['an unquoted decimal comma', ['date,value', '2024-01-02,1200,5'], 2, /3 cells.*quotes/],
    ['the same before an empty cell', ['date,value,notes', '2024-01-02,1200,5,'], 2, /4 cells/],
    ['an open quote', ['date,value', good, '2024-01-16,"100', '2024-01-17,101'], 3, /quote/],
    ['rows hidden in quotes', ['date,value,notes', `${good},"a`, '2024-01-16,100,b"'], 2, /quote/],
    ['two value columns', ['date,cdi,selic', '2024-01-02,100,200'], 1, /columns 2 and 3/],
    ['no closing column', ['date,volume', '2024-01-02,100'], 1, /no value column/],
    ['a grid without its year', [GRID_HEADER, '2;100;;;;;;;;;;;'], 1, /year/],
    ['a grid with 30 February', ['IBOV - 2024', GRID_HEADER, '30;;100;;;;;;;;;;'], 3, /not a date/],
    ['a grid row that lost a cell', ['IBOV - 2024', GRID_HEADER, '2;100;;;;;;;;;;'], 3, /12 cells/],
    ['a grid row that lost its day', ['IBOV - 2024', GRID_HEADER, ';100;;;;;;;;;;;'], 3, /not a day/],
    ['a rate as levels', ['date,value', '2024-01-02,0.04', '2024-01-03,0.05'], 2, /rates, not index levels/],
    [
      'a monthly rate as levels',
      ['data;valor', '01/2024;1,25', '02/2024;0,32'],
      3,
      /rates, not index levels/,
    ],
    ['per cent as levels', ['Data;CDI - % a.a.', '15/01/2024;11,65'], 1, /a rate, not an index level/],
    ['a level of zero', ['date,value', good, '2024-01-16,0'], 3, /cannot be an index level/],
  ])('%s', async (_, rows, line, cause) => {
    await expect(seriesIn(lines(...rows), INDEX)).rejects.toMatchObject({
      line,
      message: expect.stringMatching(cause),
    });
  });

  it.each([
    ['levels', ['date,value', good], 2, /cannot be a rate/],
    ['a yearly rate by its size', ['date,value', '2024-01-02,11.65'], 2, /cannot be a rate/],
    ['a yearly rate by its name', ['Data;4389 - CDI anualizada - % a.a.', '15/01/2021;1,90'], 1, /yearly/],
    ['a yearly rate by its units', ['date,value', ',% a.a.', '2021-01-15,1.9'], 2, /yearly/],
  ])('%s as a rate', async (_, rows, line, cause) => {
    await expect(seriesIn(lines(...rows), RATE)).rejects.toMatchObject({
      line,
      message: expect.stringMatching(cause),
    });
  });

  it.each([
    ['', /empty/],
    ['date,value\n', /no rows/],
    ['<html><body>Not found</body></html>', /expected a date and a value/],
    [cotahist([quote('ABCD3', '20240102', 100)]), /Load it as prices/],
  ])('a file that holds no series (%#)', async (file, cause) => {
    await expect(seriesIn(file, INDEX)).rejects.toThrow(cause);
  });
});
