import NetInfo from '@react-native-community/netinfo';
import {format, isToday} from 'date-fns';
import {useSelector} from 'react-redux';
import {selectIsOffline, selectLastUpdatedAt} from '../../store/connection';
import {Notice} from '../Notice';

const RETRY = {label: 'Retry', onPress: () => NetInfo.refresh()};

const timeOf = moment =>
  format(moment, isToday(moment) ? 'HH:mm' : "HH:mm 'on' d MMM");

export function OfflineBanner({style}) {
  const isOffline = useSelector(selectIsOffline);
  const updatedAt = useSelector(selectLastUpdatedAt);
  if (!isOffline) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={
        updatedAt ? `Offline – last updated ${timeOf(updatedAt)}` : 'Offline'
      }
      action={RETRY}
      style={style}
    />
  );
}
