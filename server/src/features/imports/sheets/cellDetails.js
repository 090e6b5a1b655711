import { strFromU8, unzipSync } from 'fflate';
import { Parser } from 'saxen';
import { findCurrencyLabel } from '../../../domain/money.js';
import { listCurrencies } from '../cells/amounts.js';

const CURRENCY_CODE_PART = /\[\$([^\]-]*)[^\]]*\]/g; // [$€-407]
const DECORATION = /\[[^\]]*\]|[_*].|["\\]/g; // colors, padding, quoting
const LETTER_COUNT = 26;

function listElements(xmlBytes, tagNames) {
  const elements = [];
  const parser = new Parser();
  parser.on('openTag', (qualifiedName, getAttributes, decodeEntities) => {
    const tagName = qualifiedName.split(':').at(-1);
    if (tagNames.includes(tagName)) {
      const attributes = Object.entries(getAttributes()).map(([name, value]) => [
        name.split(':').at(-1),
        decodeEntities(value),
      ]);
      elements.push({ tagName, ...Object.fromEntries(attributes) });
    }
  });
  parser.parse(xmlBytes ? strFromU8(xmlBytes) : '');
  return elements;
}

function findFormatCurrency(formatCode = '') {
  const text = formatCode.replace(CURRENCY_CODE_PART, ' $1 ').replace(DECORATION, '');
  const label = findCurrencyLabel(text.normalize('NFKC'));
  return label && listCurrencies(label).length > 0 ? label : null;
}

function listStyleCurrencies(stylesXml) {
  const elements = listElements(stylesXml, ['numFmt', 'cellXfs', 'xf']);
  const stylesIndex = elements.findIndex(({ tagName }) => tagName === 'cellXfs');
  const formats = elements.slice(0, stylesIndex).filter(({ tagName }) => tagName === 'numFmt');
  const codesById = new Map(formats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  return elements
    .slice(stylesIndex)
    .filter(({ tagName }) => tagName === 'xf')
    .map(({ numFmtId }) => findFormatCurrency(codesById.get(numFmtId)));
}

function formatCellAddress(rowIndex, columnIndex) {
  const toLetter = (index) => String.fromCharCode('A'.charCodeAt(0) + index);
  const prefix =
    columnIndex < LETTER_COUNT ? '' : toLetter(Math.floor(columnIndex / LETTER_COUNT) - 1);
  return `${prefix}${toLetter(columnIndex % LETTER_COUNT)}${rowIndex + 1}`;
}

/**
 * read-excel-file omits the "€" in an amount's number format, and reads a failed formula as empty.
 *
 * @returns {(sheetName: string, rowIndex: number, columnIndex: number) =>
 *   {currencyLabel?: string | null, isError?: boolean}}
 */
export function createCellDetailsLookup(workbookBytes) {
  const files = unzipSync(workbookBytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  const styleCurrencies = listStyleCurrencies(files['xl/styles.xml']);
  const relationships = listElements(files['xl/_rels/workbook.xml.rels'], ['Relationship']);
  const detailsByAddress = new Map();
  for (const sheet of listElements(files['xl/workbook.xml'], ['sheet'])) {
    const target = relationships.find(({ Id }) => Id === sheet.id)?.Target ?? '';
    const sheetXml = files[target.startsWith('/') ? target.slice(1) : `xl/${target}`];
    for (const { r: address, s: styleIndex = 0, t: type } of listElements(sheetXml, ['c'])) {
      detailsByAddress.set(`${sheet.name}!${address}`, {
        currencyLabel: styleCurrencies[styleIndex],
        isError: type === 'e',
      });
    }
  }
  return (sheetName, rowIndex, columnIndex) =>
    detailsByAddress.get(`${sheetName}!${formatCellAddress(rowIndex, columnIndex)}`) ?? {};
}
