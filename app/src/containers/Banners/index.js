import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton, IconDisc, ListRow} from '../../components';
import {bannersDismissed, selectBanners} from '../../store/notifications';
import {selectHidesBalances} from '../../store/preferences';
import {makeStyles, radius, size, space} from '../../styles';
import {goTo} from '../../utils/navigation';
import {iconOf, openSubject} from '../Inbox/subjects';

const SHOWN_FOR_MS = 6_000;

/** The newest push, over whatever screen is open. Those it replaced are in the inbox. */
export default function Banners() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const hidesAmounts = useSelector(selectHidesBalances);
  const [newest, ...earlier] = useSelector(selectBanners);

  useEffect(() => {
    if (!newest) return undefined;
    AccessibilityInfo.announceForAccessibility(newest.title);
    const timer = setTimeout(() => dispatch(bannersDismissed()), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [dispatch, newest]);

  const dismiss = () => dispatch(bannersDismissed());

  function open() {
    dismiss();
    if (earlier.length > 0) goTo('Inbox');
    else dispatch(openSubject(newest));
  }

  const more = earlier.length > 0 ? ` · ${earlier.length} more` : '';
  return (
    <View role="status" style={[styles.stage, {top: insets.top + space.xs}]}>
      {newest && (
        <View style={styles.banner}>
          <ListRow
            label={`Notification: ${newest.title}${more}`}
            left={<IconDisc name={iconOf(newest)} />}
            title={newest.title + more}
            detail={hidesAmounts ? undefined : newest.body}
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
  banner: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  message: {flex: 1},
}));
