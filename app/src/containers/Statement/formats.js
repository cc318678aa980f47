import {download} from '../../utils/api';
import {saveFile} from '../../utils/device/files';
import {momentsOf} from './periods';

const forTool = (format, name, detail) => ({
  label: name,
  action: `Export for ${name}`,
  detail: `${detail} Choose All time, so that it knows what your coins cost.`,
  url: '/export.csv',
  params: {format},
  file: {stem: format, extension: 'csv'},
});

export const FORMATS = [
  {
    label: 'Spreadsheet',
    action: 'Export XLSX',
    detail:
      'Each asset’s opening and closing balance, then every movement with its fee and value. It opens in Excel, Numbers or Sheets, in any language.',
    url: '/statement.xlsx',
    file: {stem: 'statement', extension: 'xlsx'},
  },
  {
    label: 'CSV',
    action: 'Export CSV',
    detail:
      'Every movement as plain text, with its value in euros, for programs to read.',
    url: '/statement.csv',
    file: {stem: 'statement', extension: 'csv'},
  },
  forTool(
    'koinly',
    'Koinly',
    'Trades, deposits and withdrawals in Koinly’s universal template.',
  ),
  forTool(
    'bittytax',
    'BittyTax',
    'Trades, deposits and withdrawals as BittyTax’s transaction records. Values are in your display currency, and BittyTax reads them as pounds unless it is set otherwise.',
  ),
];

const NEW_LINE = 10;
const hasOnlyTitles = ({type, bytes}) =>
  type === 'text/csv' && bytes.indexOf(NEW_LINE) === bytes.length - 1;

/** Saves the file, and says how that went, unless the user thought better of it. */
export async function exportAs({url, params, file: {stem, extension}}, days) {
  const file = await download(url, {...params, ...(days && momentsOf(days))});
  if (hasOnlyTitles(file))
    return {tone: 'info', title: 'Nothing moved in this period'};
  const name = `${stem}-${days?.join('-to-') ?? 'all-time'}.${extension}`;
  const isSaved = await saveFile({name, ...file});
  return isSaved && {tone: 'success', title: `Exported ${name}`};
}
