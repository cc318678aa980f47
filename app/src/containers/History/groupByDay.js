import {weakMapMemoize} from '@reduxjs/toolkit';
import {isSameDay} from 'date-fns';

// Both are kept for each page, so that a new page costs the same however many precede it.
const pastOf = weakMapMemoize(items =>
  items.filter(({status}) => status !== 'open'),
);

const rowsOf = weakMapMemoize((items, itemBefore) =>
  items.flatMap((item, index) => {
    const before = items[index - 1] ?? itemBefore;
    const startsDay = !before || !isSameDay(item.createdAt, before.createdAt);
    const entry = {type: 'entry', key: item.id, item, startsDay};
    if (!startsDay) return [entry];
    return [{type: 'day', key: `day-${item.id}`, item}, entry];
  }),
);

/** List rows: all but the open orders, with a heading before each day of the device's time zone. */
export const groupByDay = pages =>
  pages
    .map(({items}) => pastOf(items))
    .filter(items => items.length > 0)
    .flatMap((items, at, past) => rowsOf(items, past[at - 1]?.at(-1)));
