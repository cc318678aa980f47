import {ALL_SYMBOLS} from '@exchange/core/assets';
import {Decimal, roundAmount} from '@exchange/core/money';
import ExcelJS from 'exceljs';

// Excel opens no sheet of more than 1,048,576 rows.
const ROWS_PER_SHEET = 1_000_000;

const CASH = {numFmt: '#,##0.00'};
const COINS = {numFmt: '#,##0.00######'};
const MOMENT = {numFmt: 'yyyy-mm-dd hh:mm:ss', alignment: {horizontal: 'left'}};
const BOLD = {bold: true};

const BALANCE_COLUMNS = [
  ['Asset', 14],
  ['Opening balance', 22, COINS],
  ['In', 22, COINS],
  ['Out', 22, COINS],
  ['Closing balance', 22, COINS],
  ['Closing balance, every digit', 32],
];

const movementColumns = currency => [
  ['Time (UTC)', 20, MOMENT],
  ['Type', 12],
  ['Asset', 8],
  ['Amount', 20, COINS],
  ['Balance', 20, COINS],
  ['Fee', 14, COINS],
  ['Fee asset', 10],
  [`Value in ${currency}`, 16, CASH],
  ['Reference', 38],
  // A spreadsheet's numbers have 15 digits, and some coins have 18 decimals.
  ['Amount, every digit', 28],
];

function addSheet(workbook, name, columns, options) {
  const sheet = workbook.addWorksheet(name, options);
  sheet.columns = columns.map(([, width, style]) => ({width, style}));
  return sheet;
}

function addTitles(sheet, columns) {
  const row = sheet.addRow(columns.map(([title]) => title));
  row.font = BOLD;
  row.eachCell((cell, nth) => {
    if ([CASH, COINS].includes(columns[nth - 1][2]))
      cell.alignment = {horizontal: 'right'};
  });
}

const numberOf = text => (text === null ? null : Number(text));

const rowOf = line => [
  new Date(line.time),
  line.type,
  line.asset,
  ...[line.amount, line.balance, line.fee].map(numberOf),
  line.feeAsset,
  numberOf(line.value),
  line.reference,
  line.amount,
];

/** Resolves with what came `in` and went `out`, by asset. */
async function writeMovements(workbook, currency, batches) {
  const columns = movementColumns(currency);
  const flows = {};
  let sheet;
  let count = 0;

  function nextSheet() {
    sheet?.commit();
    const name = sheet
      ? `Movements ${count / ROWS_PER_SHEET + 1}`
      : 'Movements';
    sheet = addSheet(workbook, name, columns, {
      views: [{state: 'frozen', ySplit: 1}],
    });
    addTitles(sheet, columns);
  }

  nextSheet();
  for await (const lines of batches) {
    for (const line of lines) {
      if (count > 0 && count % ROWS_PER_SHEET === 0) nextSheet();
      sheet.addRow(rowOf(line)).commit();
      count += 1;
      const flow = (flows[line.asset] ??= {});
      const way = line.amount.startsWith('-') ? 'out' : 'in';
      flow[way] = Decimal(line.amount).plus(flow[way] ?? 0);
    }
  }
  sheet.commit();
  return flows;
}

function writeBalances(sheet, {email, from, to, opening}, flows) {
  addTitles(sheet, BALANCE_COLUMNS);
  for (const asset of ALL_SYMBOLS) {
    const before = opening.find(held => held.asset === asset)?.amount;
    if (!before && !flows[asset]) continue;
    const parts = [before, flows[asset]?.in, flows[asset]?.out].map(part =>
      Decimal(part ?? 0),
    );
    const closing = Decimal.sum(...parts);
    const figures = [...parts, closing].map(figure => figure.toNumber());
    sheet.addRow([asset, ...figures, roundAmount(closing, asset)]);
  }
  sheet.addRow([]);
  for (const fact of [
    ['Account', email],
    ['From (UTC)', from ?? 'Its opening'],
    ['Until (UTC)', to ?? 'Now'],
  ]) {
    sheet.addRow(fact).getCell(2).style = MOMENT;
  }
  sheet.commit();
}

export async function writeStatement(heading, batches, stream) {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
  });
  // The first sheet is written last, from the sums of the others.
  const balances = addSheet(workbook, 'Balances', BALANCE_COLUMNS);
  const flows = await writeMovements(workbook, heading.currency, batches);
  writeBalances(balances, heading, flows);
  await workbook.commit();
}
