import NetInfo from '@react-native-community/netinfo';
import {isToday} from 'date-fns';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOffline} from '../../store/connection';
import {
  pollTickers,
  selectIsCutOff,
  selectPricesTime,
} from '../../store/market';
import {formatDay, formatTime} from '../../utils/dates';
import {Notice} from '../Notice';

const timeOf = moment =>
  formatTime(moment) + (isToday(moment) ? '' : ` on ${formatDay(moment)}`);

/** Says why nothing on screen is moving, and since when. */
export function OfflineBanner({style}) {
  return useSelector(selectIsCutOff) ? <Banner style={style} /> : null;
}

function Banner({style}) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const updatedAt = useSelector(selectPricesTime);
  const cause = isOffline ? 'Offline' : 'The exchange is not answering';
  const retry = () =>
    Promise.allSettled([NetInfo.refresh(), dispatch(pollTickers())]);
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={updatedAt ? `${cause} – last updated ${timeOf(updatedAt)}` : cause}
      action={{label: 'Retry', onPress: retry}}
      style={style}
    />
  );
}
