/** The table's columns, with the least width of each. `by` names the order that its heading gives. */
const COLUMNS = [
  {by: 'name', title: 'Asset', width: 132},
  {by: 'amount', title: 'Amount', width: 96},
  {by: 'price', title: 'Price', width: 88},
  {by: 'day', title: '24h', width: 76},
  {by: 'value', title: 'Value', width: 92},
  {by: 'averageCost', title: 'Average cost', width: 100},
  {by: 'return', title: 'Return', width: 96},
  {by: 'share', title: 'Share', width: 56},
  {title: 'Actions', width: 116},
];

const without = (...names) => COLUMNS.filter(({by}) => !names.includes(by));
const LAYOUTS = [COLUMNS, without('share'), without('share', 'averageCost')];

/** As many columns as fit; undefined where a table has no room. */
export const columnsFor = room =>
  LAYOUTS.find(
    columns => columns.reduce((total, {width}) => total + width, 0) <= room,
  );
