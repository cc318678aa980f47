import {
  BuyCell,
  ChangeCell,
  HeldCell,
  NameCell,
  PriceCell,
  StarCell,
  TrendCell,
  VolumeCell,
} from './cells';

const change = period => ({
  title: period,
  width: 88,
  sorts: true,
  Cell: ChangeCell,
  props: {period},
});

const trend = (title, period, lineWidth) => ({
  title,
  width: lineWidth + 28,
  Cell: TrendCell,
  props: {period, lineWidth},
});

/** A column's `width` is the least that it needs, and its `title` may be for screen readers only. */
const COLUMNS = {
  star: {
    title: 'Favourite',
    isUntitled: true,
    width: 44,
    isFixed: true,
    Cell: StarCell,
  },
  name: {
    title: 'Asset',
    width: 184,
    sorts: true,
    isWords: true,
    Cell: NameCell,
  },
  price: {title: 'Price', width: 108, sorts: true, Cell: PriceCell},
  '1h': change('1h'),
  '24h': change('24h'),
  '7d': change('7d'),
  day: {...trend('Past day', '24h', 76), isUntitled: true},
  week: trend('Past 7 days', '7d', 116),
  volume: {title: '24h volume', width: 112, sorts: true, Cell: VolumeCell},
  held: {title: 'Held', width: 128, sorts: true, Cell: HeldCell},
  buy: {title: 'Trade', isUntitled: true, width: 88, Cell: BuyCell},
};

const FIRST_TO_GO = ['1h', 'volume', 'week', 'day', 'held', '7d', 'buy', '24h'];

/** Those of the named columns that fit into `room`. */
export function fittingColumns(names, room) {
  const columns = names.map(name => ({name, ...COLUMNS[name]}));
  const needed = columns.reduce((total, {width}) => total + width, 0);
  const spare = FIRST_TO_GO.find(name => names.includes(name));
  return needed <= room || !spare
    ? columns
    : fittingColumns(
        names.filter(name => name !== spare),
        room,
      );
}
