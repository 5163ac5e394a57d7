import { describe, expect, it } from 'vitest';
import { closesIn, cotahist, lines, quote, zipOf } from './marketFiles';

const CLOSES = {
  ABCD3: [
    ['2024-01-02', 20.5],
    ['2024-01-15', 21],
  ],
  WXYZ11: [['2024-01-02', 0.00036]],
};

const refusal = (line: number | undefined, cause: RegExp) => ({
  line,
  message: expect.stringMatching(cause),
});

describe('a CSV of closes', () => {
  it.each([
    [
      'plain',
      ['ticker,date,close', 'ABCD3,2024-01-02,20.50', 'ABCD3,2024-01-15,21', 'WXYZ11,2024-01-02,0.00036'],
    ],
    ['no header', ['ABCD3,2024-01-15,21', 'wxyz11 ,2024-01-02,3.6e-4', ' abcd3,2024-01-02,20.5']],
    [
      'in Portuguese',
      [
        'Cotações',
        'Data;Preço;Ativo',
        '15/01/2024;R$ 21,00;ABCD3',
        '02/01/2024;R$ 20,50;ABCD3',
        '02/01/2024;0,00036;WXYZ11',
        'Fonte;B3',
      ],
    ],
    [
      'with more columns',
      [
        'Date,Symbol,Open,Adj Close,Close',
        '2024-01-02,ABCD3,1,2,20.5',
        '2024-01-15,ABCD3,1,2,21',
        '2024-01-02,WXYZ11,1,2,0.00036',
        '2024-01-03,WXYZ11,null,null,null',
      ],
    ],
  ])('%s', async (_, rows) => {
    expect(await closesIn(lines(...rows))).toEqual(CLOSES);
  });

  it.each([
    ['AB CD,2024-01-03,20', /not a ticker/],
    [',2024-01-03,20', /ticker is missing/],
    ['ABCD3,2024-01-03,0', /cannot be a closing price/],
    ['ABCD3,2024-01-03,-2', /cannot be a closing price/],
    ['ABCD3,2024-01-03,99999999', /cannot be a closing price/],
    ['ABCD3,2024-01-03,2.5%', /not a price/],
    ['abcd3,2024-01-02,20.51', /two different values/],
    ['ABCD3,2024-01-03,20,5', /4 cells/],
    ['ABCD3', /too few cells/],
    ['TOTS3,soon,20', /not a date/],
  ])('refuses the row %s', async (row, cause) => {
    const file = lines('ticker,date,close', 'ABCD3,2024-01-02,20.50', row);
    await expect(closesIn(file)).rejects.toMatchObject(refusal(3, cause));
  });

  it.each([
    [['date,value', '2024-01-02,20.5'], 1, /no ticker column/],
    [['ticker,date,adj close', 'ABCD3,2024-01-02,20.5'], 1, /no value column/],
    [['ticker,date,close', 'ABCD3,01/2024,20.5'], 2, /needs a day/],
    [['ticker;date;close', 'ABCD3;2024-01-02;1.234'], 2, /ambiguous/],
  ])('refuses %j', async (rows, line, cause) => {
    await expect(closesIn(lines(...rows))).rejects.toMatchObject(refusal(line, cause));
  });
});

describe('COTAHIST', () => {
  const quotes = [
    quote('ABCD3', '20240115', 2100),
    quote('ABCD3', '20240102', 2050),
    quote('ABCD3F', '20240102', 2060, { market: '020' }),
    quote('ABCDA20', '20240102', 15, { market: '070' }),
    quote('WXYZ11', '20240102', 36, { bdi: '14', factor: 1000 }),
  ];
  const file = cotahist(quotes);

  it.each([
    ['as issued', file],
    ['with other line ends', file.replaceAll('\r\n', '\n')],
    ['with a byte-order mark and blank lines', `\ufeff${file}\r\n\r\n`],
    ['with an accent in Latin-1', Buffer.from(file.replaceAll('MADE UP', 'AÇÃO ON'), 'latin1')],
    ['as two files joined', cotahist(quotes.slice(0, 1)) + cotahist(quotes.slice(1))],
  ])('keeps the spot market and divides by the factor, %s', async (_, content) => {
    expect(await closesIn(content)).toEqual(CLOSES);
  });

  it('reads a ZIP, and lines that straddle its chunks', async () => {
    const many = Array.from({ length: 2000 }, (_, index) => quote(`T${index}`, '20240102', index + 1));
    const closes = await closesIn(
      await zipOf({ 'COTAHIST.TXT': cotahist(many), '__MACOSX/._COTAHIST.TXT': 'x' }),
    );
    expect(Object.values(closes)).toEqual(many.map((_, index) => [['2024-01-02', (index + 1) / 100]]));
  });

  it.each([
    ['fewer lines than counted', cotahist(quotes, 1745), 7, /incomplete.*7 lines.*1745/],
    ['no trailer', file.slice(0, -247), 6, /incomplete/],
    ['no header', file.slice(247), 1, /header is missing/],
    ['a cut line', file.slice(0, 400), 2, /153 characters/],
    ['a shifted line', file.replace('MADE UP', 'MADE  UP'), 2, /246 characters/],
    ['a letter in the close', file.replace('0000000002100', '00000000021x0'), 2, /close/],
    ['a letter in the market', file.replace('010MADE', '01xMADE'), 2, /market/],
    ['a date that does not exist', file.replace('20240115', '20240230'), 2, /not a date/],
    ['a factor of 0', cotahist([quote('ABCD3', '20240102', 1, { factor: 0 })]), 2, /factor/],
    ['two closes for a day', cotahist([...quotes, quote('ABCD3', '20240102', 1)]), 7, /two different/],
    ['a line without end', `00COTAHIST${' '.repeat(100_000)}`, 1, /too long/],
    ['no spot quotes', cotahist([]), undefined, /no quotes/],
  ])('refuses %s', async (_, content, line, cause) => {
    await expect(closesIn(content)).rejects.toMatchObject(refusal(line, cause));
  });

  it('refuses a ZIP that is cut short, altered, or holds several files', async () => {
    const zip = await zipOf({ 'a.txt': file }, { compress: false });
    const altered = Buffer.from(zip.toString('latin1').replace('0000000002100', '0000000009100'), 'latin1');
    await expect(closesIn(zip.subarray(0, 600))).rejects.toThrow(/damaged or cut short/);
    await expect(closesIn(altered)).rejects.toThrow(/checksum/);
    await expect(closesIn(await zipOf({ 'a.txt': file, 'b.txt': file }))).rejects.toThrow(/exactly one file/);
  });

  it('refuses a ZIP by its stated size, without unpacking it', async () => {
    const zip = await zipOf({ 'a.txt': cotahist(Array(500).fill(quotes[0])) });
    const sizeInDirectory = zip.lastIndexOf('PK\x01\x02') + 24;
    zip.writeUInt32LE(2e9, sizeInDirectory);
    await expect(closesIn(zip)).rejects.toThrow(/at most 1500 MB/);
    zip.writeUInt32LE(50_000, sizeInDirectory);
    await expect(closesIn(zip)).rejects.toThrow(/damaged/);
  });
});
