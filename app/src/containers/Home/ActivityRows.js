import {Fragment} from 'react';
import {View} from 'react-native';
import {Divider} from '../../components';
import {HistoryRow} from '../History/HistoryRow';

/** The first page of a history query, as entries for `ActivityRows`. */
export const entriesOf = (kind, {currentData}) =>
  currentData?.pages[0].items.map(item => ({kind, item})) ?? [];

export const ActivityRows = ({entries}) => (
  <View>
    {entries.map(({kind, item}, at) => (
      <Fragment key={item.id}>
        {at > 0 && <Divider />}
        <HistoryRow kind={kind} item={item} />
      </Fragment>
    ))}
  </View>
);
