import {memo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, Logo, Text, Touchable} from '../../components';
import {makeStyles, radius, size, space} from '../../styles';
import {TAB_NAMES, goTo} from '../../utils/navigation';
import {useRouteName} from './useRouteName';

/** Each destination's icon at rest, and when it is the current one. */
const ICONS = {
  Home: ['wallet-outline', 'wallet'],
  Markets: ['chart-box-outline', 'chart-box'],
  History: ['clock-outline', 'clock'],
  Alerts: ['bell-ring-outline', 'bell-ring'],
  Account: ['account-circle-outline', 'account-circle'],
  Support: ['help-circle-outline', 'help-circle'],
};

const Destination = memo(function Destination({
  name,
  isCurrent,
  role = 'tab',
  style,
}) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={name}
      aria-selected={role === 'tab' ? isCurrent : undefined}
      onPress={() => goTo(name)}
      style={[styles.destination, style]}>
      <View style={[styles.pill, isCurrent && styles.lit]}>
        <Icon
          name={ICONS[name][Number(isCurrent)]}
          color={isCurrent ? 'brand' : 'onBar'}
        />
      </View>
      <Text
        variant="caption"
        weight={isCurrent ? 'bold' : 'semibold'}
        color="onBar"
        modest>
        {name}
      </Text>
    </Touchable>
  );
});

export function TabBar({current}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, {paddingBottom: bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map(name => (
          <Destination
            key={name}
            name={name}
            isCurrent={name === current}
            style={styles.tab}
          />
        ))}
      </View>
    </View>
  );
}

/** What the tab bar becomes on a wide screen. */
export function Rail() {
  const styles = useStyles();
  const current = useRouteName();
  const {top} = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.rail, {paddingTop: top + space.l}]}>
      <Logo size={40} />
      <View role="tablist" aria-orientation="vertical" style={styles.railTabs}>
        {TAB_NAMES.map(name => (
          <Destination key={name} name={name} isCurrent={name === current} />
        ))}
      </View>
      <Destination
        name="Support"
        role="button"
        isCurrent={current === 'Support'}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {backgroundColor: colors.bar},
  tabs: {flexDirection: 'row'},
  tab: {flex: 1},
  rail: {
    width: size.rail,
    alignItems: 'center',
    gap: space.xl,
    paddingBottom: space.m,
    backgroundColor: colors.bar,
  },
  railTabs: {flex: 1, gap: space.s},
  destination: {alignItems: 'center', gap: space.xxs, paddingVertical: 6},
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  lit: {backgroundColor: colors.white},
}));
