import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { previewSheet } from '../../../../test/previewSheet.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const HEADER = 'Date,Amount,Note';
const CSV = `${HEADER}\n2027-01-23,"$1,234.50",Café – Peña’s\n2027-02-14,86.40,"Lunch, team"\n`;
const EXPECTED_RECORDS = [
  { date: '2027-01-23', amountCents: 123450, note: 'Café – Peña’s' },
  { date: '2027-02-14', amountCents: 8640, note: 'Lunch, team' },
];

const previewExpenses = (source, options) => previewSheet('expenses', source, options);
const createDateCell = (isoText) => ({ value: new Date(isoText), format: 'm/d/yy' });
const createWorkbook = (sheets) => writeWorkbook(sheets).toBuffer();
const EXPENSE_SHEET = {
  sheet: 'Costs',
  data: [
    ['Maya’s season'],
    [],
    HEADER.split(','),
    [createDateCell('2027-01-23T00:00Z'), 1234.5, 'Café – Peña’s'],
    [createDateCell('2027-02-14T00:00Z'), 86.39999999999999, 'Lunch, team'],
  ],
};

/** Applies `editEntries` to the XML text, by path, of a workbook of `sheets`. */
async function createEditedWorkbook(editEntries, sheets = [EXPENSE_SHEET]) {
  const mapValues = (object, convert) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));
  const entries = mapValues(unzipSync(await createWorkbook(sheets)), strFromU8);
  editEntries(entries);
  return Buffer.from(zipSync(mapValues(entries, strToU8)));
}

const createWorkbookWithRows = (rowsXml) =>
  createEditedWorkbook((entries) => {
    entries[SHEET_PATH] = entries[SHEET_PATH].replace('</sheetData>', `${rowsXml}</sheetData>`);
  });

describe('CSV', () => {
  it.each([
    ['utf8', false],
    ['utf8', true],
    ['utf16le', true],
    ['utf16be', true],
    ['utf16le', false],
    ['windows-1252', false],
  ])('reads %s (BOM: %s)', async (encoding, addBOM) => {
    const { records } = await previewExpenses(iconv.encode(CSV, encoding, { addBOM }));
    expect(records).toMatchObject(EXPECTED_RECORDS);
  });

  it('reads long UTF-8 text that has a single accent', async () => {
    const lines = Array(4900).fill('2027-01-23,5,the entry and the hotel for the weekend');
    const { records } = await previewExpenses([HEADER, ...lines, '2027-01-23,5,Café']);
    expect(records.at(-1).note).toBe('Café');
  });

  it.each([';', '\t'])('reads %j between fields, below a title with commas', async (delimiter) => {
    const lines = [
      'Maya, season 2027, costs',
      'Date|Amount|Note',
      '23.01.2027|1.234,50|Café – Peña’s',
      '14.02.2027|86,40|Lunch, team',
    ].map((line) => line.replaceAll('|', delimiter));
    expect((await previewExpenses(lines)).records).toMatchObject(EXPECTED_RECORDS);
  });

  it.each(['BMW Open', 'MZ Cup', 'ID3 season'])('reads text that starts with %j', async (title) => {
    const { records } = await previewExpenses(iconv.encode(`${title}\n${CSV}`, 'windows-1252'));
    expect(records).toMatchObject(EXPECTED_RECORDS);
  });

  it('numbers rows as a spreadsheet program does', async () => {
    const lines = ['Title', '', HEADER, '2027-01-23,5,"two\nlines"', ',,', '2027-01-24,6,'];
    const { rows } = await previewExpenses(lines);
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('names the row of a quote that is never closed', async () => {
    const lines = [HEADER, '2027-01-23,5,', '2027-01-24,6,"grips', '2027-01-25,7,'];
    await expect(previewExpenses(lines)).rejects.toMatchObject({
      code: 'malformed_csv',
      errors: [{ field: 'rows.3' }],
    });
  });

  it('accepts 5,000 rows', async () => {
    const { records } = await previewExpenses([HEADER, ...Array(5000).fill('2027-01-23,5,')]);
    expect(records).toHaveLength(5000);
  });

  it.each(['', ',,'])('reads all 3,000 rows when the line %j follows each', async (line) => {
    const lines = [HEADER, ...Array(3000).fill(`2027-01-23,5,\n${line}`)];
    expect((await previewExpenses(lines)).records).toHaveLength(3000);
  });

  it('rejects a million empty rows that are shorter than the header', async () => {
    const lines = [HEADER, '2027-01-23,5,', ',\n'.repeat(1_000_000)];
    await expect(previewExpenses(lines)).rejects.toMatchObject({ code: 'too_many_rows' });
  });

  it.each([5001, 50_000])('rejects %i rows', async (rowCount) => {
    const lines = [HEADER, ...Array(rowCount).fill('2027-01-23,5,')];
    await expect(previewExpenses(lines)).rejects.toMatchObject({ code: 'too_many_rows' });
  });

  it('rejects more than 100 columns', async () => {
    const lines = [HEADER + ',x'.repeat(98), '2027-01-23,5,'];
    await expect(previewExpenses(lines)).rejects.toMatchObject({ code: 'too_many_columns' });
  });

  it.each([[['']], [[HEADER]]])('rejects %j, which has no data rows', async (lines) => {
    await expect(previewExpenses(lines)).rejects.toMatchObject({ code: 'no_rows' });
  });
});

describe('XLSX', () => {
  const tournamentSheet = {
    sheet: 'Schedule',
    data: [
      ['Tournament', 'Date', 'Entry deadline', 'Time zone'],
      ['Desert Open', createDateCell('2027-01-23'), createDateCell('2027-01-14T11:59Z'), 'ET'],
    ],
  };

  it('reads Excel’s own dates and numbers from the sheet that fits', async () => {
    const preview = await previewExpenses(await createWorkbook([tournamentSheet, EXPENSE_SHEET]));
    expect(preview).toMatchObject({ sheetName: 'Costs', records: EXPECTED_RECORDS });
  });

  it('reads the sheet that the user names', async () => {
    const workbook = await createWorkbook([tournamentSheet, EXPENSE_SHEET]);
    const preview = await previewExpenses(workbook, { sheetName: 'Schedule' });
    expect(preview.columns[0].header).toBe('Tournament');
  });

  it.each([
    ['[$€-407]#,##0.00;[Red]\\-[$€-407]#,##0.00', 'EUR'],
    ['_("£"* #,##0.00_)', 'GBP'],
    ['#,##0.00\\ [$CHF]', 'CHF'],
    ['#,##0.00\\ _€', 'USD'],
    ['[$-409][Red]0.00', 'USD'],
  ])('reads an amount in the number format %s as %s', async (format, currency) => {
    const data = [HEADER.split(','), ['2027-01-23', { value: 86.4, format }]];
    const workbook = await createWorkbook([tournamentSheet, { sheet: 'Costs', data }]);
    expect((await previewExpenses(workbook)).records).toMatchObject([
      { amountCents: 8640, currency },
    ]);
  });

  it('rounds half a cent up, as Excel displays it', async () => {
    const workbook = await createWorkbook([
      { sheet: 'Costs', data: [HEADER.split(','), ['2027-01-23', 1.005]] },
    ]);
    expect((await previewExpenses(workbook)).records[0].amountCents).toBe(101);
  });

  it('reports a deadline whose formula failed', async () => {
    const data = [
      ['Tournament', 'Start date', 'Entry deadline'],
      ['Desert Open', '2027-01-23', 1],
    ];
    const replaceWithError = (entries) => {
      const errorCell = '<c r="C2" t="e"><v>#REF!</v></c>';
      entries[SHEET_PATH] = entries[SHEET_PATH].replace(/<c r="C2".*?<\/c>/, errorCell);
    };
    const workbook = await createEditedWorkbook(replaceWithError, [{ sheet: 'Events', data }]);

    const { rows } = await previewSheet('tournaments', workbook);

    expect(rows[0].issues).toMatchObject([{ field: 'entryDeadline', value: '#ERROR!' }]);
  });

  it('keeps the time of day of a date cell', async () => {
    const { records } = await previewSheet('tournaments', await createWorkbook([tournamentSheet]));
    expect(records[0].entryDeadline).toBe('2027-01-14T16:59:00.000Z');
  });

  it('counts dates from 1904 in a workbook that does', async () => {
    const workbook = await createEditedWorkbook((entries) => {
      const xml = entries['xl/workbook.xml'].replace(/<workbookPr[^>]*>/, '');
      entries['xl/workbook.xml'] = xml.replace('<sheets>', '<workbookPr date1904="1"/><sheets>');
    });
    expect((await previewExpenses(workbook)).records[0].date).toBe('2031-01-24');
  });

  it('reads a workbook without styles', async () => {
    const workbook = await createEditedWorkbook((entries) => {
      delete entries['xl/styles.xml'];
      entries['[Content_Types].xml'] = entries['[Content_Types].xml'].replace(
        /<[^<]*styles[^>]*>/,
        '',
      );
    });
    expect((await previewExpenses(workbook)).records).toMatchObject(EXPECTED_RECORDS);
  });

  it('reads a workbook that has a chart tab', async () => {
    const replaceWithChart = (entries) => {
      const path = 'xl/_rels/workbook.xml.rels';
      entries[SHEET_PATH] = '<chartsheet></chartsheet>';
      entries[path] = entries[path].replace('relationships/worksheet', 'relationships/chartsheet');
    };
    const workbook = await createEditedWorkbook(replaceWithChart, [tournamentSheet, EXPENSE_SHEET]);
    expect((await previewExpenses(workbook)).records).toMatchObject(EXPECTED_RECORDS);
  });

  it('ignores megabytes of empty, formatted cells', async () => {
    const emptyRow = `<row>${'<c s="1"/>'.repeat(50)}</row>`;
    const workbook = await createWorkbookWithRows(emptyRow.repeat(5000));
    expect((await previewExpenses(workbook)).records).toMatchObject(EXPECTED_RECORDS);
  });

  it('keeps a row that has a remark to the right of the header', async () => {
    const workbook = await createWorkbook([
      { sheet: 'Costs', data: [HEADER.split(','), ['2027-01-23', 5, 'Grips', 'check']] },
    ]);
    expect((await previewExpenses(workbook)).records).toHaveLength(1);
  });

  it('reports a stray value in the last row as one problem row', async () => {
    const workbook = await createWorkbookWithRows(
      '<row r="1048576"><c r="A1048576"><v>1</v></c></row>',
    );
    const { rows } = await previewExpenses(workbook);
    expect(rows.slice(2)).toMatchObject([{ rowNumber: 1048576, status: 'invalid' }]);
  });

  it('rejects a stray value in the last column', async () => {
    const workbook = await createWorkbookWithRows('<row r="9"><c r="XFD9"><v>1</v></c></row>');
    await expect(previewExpenses(workbook)).rejects.toMatchObject({ code: 'too_many_columns' });
  });

  it('rejects a small file that unpacks to more than 8 MB', async () => {
    const workbook = await createWorkbookWithRows(' '.repeat(8_400_000));
    await expect(previewExpenses(workbook)).rejects.toMatchObject({ code: 'workbook_too_large' });
  });

  it('rejects cells that repeat a shared text to more than 2 MB', async () => {
    const data = Array(500).fill(['2027-01-23', 5, 'x'.repeat(5000)]);
    const workbook = await createWorkbook([{ sheet: 'Costs', data }]);
    await expect(previewExpenses(workbook)).rejects.toMatchObject({ code: 'workbook_too_large' });
  });

  it('rejects a truncated workbook', async () => {
    const workbook = (await createWorkbook([EXPENSE_SHEET])).subarray(0, 500);
    await expect(previewExpenses(workbook)).rejects.toMatchObject({ code: 'unreadable_workbook' });
  });
});

it.each([
  ['d0cf11e0a1b11ae1', 'legacy_workbook'],
  ['255044462d312e37', 'unsupported_file'],
])('rejects the file signature %s with %s', async (signature, code) => {
  await expect(previewExpenses(Buffer.from(signature, 'hex'))).rejects.toMatchObject({ code });
});

it('reads a workbook’s percentage as Excel shows it', async () => {
  const data = [
    ['Date', 'Amount', 'Payer share'],
    ['2027-01-23', 5, { value: 0.29, format: '0%' }],
  ];
  const { columns } = await previewExpenses(await createWorkbook([{ sheet: 'Costs', data }]));
  expect(columns[2].sample).toBe('29.00%');
});
