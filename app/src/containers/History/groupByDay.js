import {weakMapMemoize} from '@reduxjs/toolkit';
import {isSameDay} from 'date-fns';

// Kept for each page, so that a new page costs the same however many precede it.
const rowsOf = weakMapMemoize((items, itemBefore) =>
  items.flatMap((item, index) => {
    const before = items[index - 1] ?? itemBefore;
    const startsDay = !before || !isSameDay(item.createdAt, before.createdAt);
    const entry = {type: 'entry', key: item.id, item, startsDay};
    if (!startsDay) return [entry];
    return [{type: 'day', key: `day-${item.id}`, item}, entry];
  }),
);

/** List rows: the entries, with a heading before each day of the device's time zone. */
export const groupByDay = pages =>
  pages.flatMap(({items}, at) => rowsOf(items, pages[at - 1]?.items.at(-1)));
