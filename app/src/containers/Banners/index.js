import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton, IconDisc, ListRow, Text} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useOpenNotification} from '../../hooks/useOpenNotification';
import {usePrint} from '../../hooks/usePrint';
import {bannersDismissed, selectBanners} from '../../store/notifications';
import {selectIsTradeOpen} from '../../store/trade';
import {makeStyles, radius, size, space, useIsWide} from '../../styles';
import {goTo} from '../../utils/navigation';
import {iconOf} from '../../utils/notificationSubjects';

const SHOWN_FOR_MS = 6_000;

/** Clears the tab bar, and a screen's row of buttons. */
const FOOTER_HEIGHT = size.button + space.xl + space.s;

/**
 * The newest push, low on the screen so that it hides neither the header nor the
 * total. Those it replaced are in the inbox.
 */
export default function Banners() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const openNotification = useOpenNotification();
  const insets = useSafeAreaInsets();
  const print = usePrint();
  const isWide = useIsWide();
  // The trade sheet would hide it, so it waits for that to close.
  const isHeld = useSelector(selectIsTradeOpen) && !isWide;
  const banners = useSelector(selectBanners);
  const [newest, ...earlier] = isHeld ? [] : banners;
  const bottom = insets.bottom + FOOTER_HEIGHT;
  useAnnouncement(newest?.title);

  useEffect(() => {
    if (!newest) return undefined;
    const timer = setTimeout(() => dispatch(bannersDismissed()), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [dispatch, newest]);

  const dismiss = () => dispatch(bannersDismissed());

  function open() {
    dismiss();
    if (earlier.length > 0) goTo('Inbox');
    else openNotification(newest);
  }

  const more = earlier.length > 0 ? ` · ${earlier.length} more` : '';
  return (
    <View
      role="status"
      style={[styles.stage, {bottom}, isWide && styles.besideTrade]}>
      {newest && (
        <View style={styles.banner}>
          <ListRow
            label={`Notification: ${newest.title}${more}`}
            left={<IconDisc name={iconOf(newest)} />}
            title={
              <Text modest weight="semibold">
                {newest.title + more}
              </Text>
            }
            detail={
              <Text modest variant="small" color="muted" numberOfLines={3}>
                {print.notification(newest)}
              </Text>
            }
            onPress={open}
            style={styles.message}
          />
          <IconButton
            icon="close"
            label="Dismiss notification"
            onPress={dismiss}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  stage: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    pointerEvents: 'box-none',
  },
  besideTrade: {
    left: size.rail,
    right: size.sideColumn + space.xl,
    marginBottom: space.xl,
  },
  banner: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px -6px ${colors.scrim}`,
  },
  message: {flex: 1},
}));
