import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useUnreadCount} from '../../store/notifications';
import {preferencesChanged, selectHidesBalances} from '../../store/preferences';
import {makeStyles, radius, space, useIsWide} from '../../styles';
import {goTo} from '../../utils/navigation';
import {IconButton} from '../Button';
import {Text} from '../Text';

const MOST_SHOWN = 9;
const OFF_THE_BAR = {onBar: 'text', barWarning: 'star'};

/** The header is blue on a phone, and has the page's colour on a wide screen. */
export function HeaderButton({color = 'onBar', ...props}) {
  const isWide = useIsWide();
  return (
    <IconButton
      color={isWide ? (OFF_THE_BAR[color] ?? color) : color}
      {...props}
    />
  );
}

export function Eye() {
  const dispatch = useDispatch();
  const hides = useSelector(selectHidesBalances);
  return (
    <HeaderButton
      icon={hides ? 'eye-off-outline' : 'eye-outline'}
      label={hides ? 'Show balances' : 'Hide balances'}
      onPress={() => dispatch(preferencesChanged({hideBalances: !hides}))}
    />
  );
}

export function Bell() {
  const styles = useStyles();
  const unread = useUnreadCount();
  return (
    <HeaderButton
      icon="bell-outline"
      label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
      onPress={() => goTo('Inbox')}>
      {unread > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text
            variant="caption"
            weight="bold"
            color="black"
            allowFontScaling={false}>
            {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
          </Text>
        </View>
      )}
    </HeaderButton>
  );
}

const useStyles = makeStyles(({colors}) => ({
  badge: {
    position: 'absolute',
    top: space.xxs,
    right: space.xxs,
    minWidth: 18,
    height: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
}));
