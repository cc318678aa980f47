import {restyle} from '@exchange/core/figuresInText';
import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useOpenNotification} from '../../hooks/useOpenNotification';
import {usePrint} from '../../hooks/usePrint';
import {selectIsAppHidden} from '../../store/appLock';
import {bannersDismissed, selectBanners} from '../../store/notifications';
import {makeStyles, radius, size, space} from '../../styles';
import {goTo} from '../../utils/navigation';
import {iconOf} from '../../utils/notificationSubjects';
import {IconButton} from '../Button';
import {IconDisc} from '../Icon';
import {ListRow} from '../rows';
import {useIsSheetOpen} from '../Sheet/openSheets';
import {Text} from '../Text';

const SHOWN_FOR_MS = 6_000;

/**
 * The newest push. It takes room of its own between the page and its footer, so it
 * covers nothing, and waits while a sheet or the lock would hide it.
 */
export function Banner({style}) {
  const banners = useSelector(selectBanners);
  const isSheetOpen = useIsSheetOpen();
  const isAppHidden = useSelector(selectIsAppHidden);
  if (!useIsFocused()) return null;
  // A browser reads out only what is added to a region that was already there.
  return (
    <View role="status" style={style}>
      {banners.length > 0 && !isSheetOpen && !isAppHidden && (
        <Push newest={banners[0]} earlierCount={banners.length - 1} />
      )}
    </View>
  );
}

/** Those that it replaced are in the inbox. */
function Push({newest, earlierCount}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const openNotification = useOpenNotification();
  const print = usePrint();
  const newestTitle = restyle(newest.title);
  useAnnouncement(newestTitle);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(bannersDismissed()), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [dispatch, newest]);

  const dismiss = () => dispatch(bannersDismissed());

  function open() {
    dismiss();
    if (earlierCount > 0) goTo('Inbox');
    else openNotification(newest);
  }

  const title =
    earlierCount > 0 ? `${newestTitle} · ${earlierCount} more` : newestTitle;
  return (
    <View style={styles.margin}>
      <View style={styles.banner}>
        <ListRow
          label={`Notification: ${title}`}
          left={<IconDisc name={iconOf(newest)} />}
          title={
            <Text modest weight="semibold">
              {title}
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
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  margin: {padding: space.s},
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
  },
  message: {flex: 1},
}));
