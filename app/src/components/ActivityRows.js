import {Divided} from '.';
import {HistoryRow} from './HistoryRow';

/** The first page of a history query, as entries for `ActivityRows`. */
export const entriesOf = (kind, {currentData}) =>
  currentData?.pages[0].items.map(item => ({kind, item})) ?? [];

export const ActivityRows = ({entries}) => (
  <Divided>
    {entries.map(({kind, item}) => (
      <HistoryRow key={item.id} kind={kind} item={item} />
    ))}
  </Divided>
);
