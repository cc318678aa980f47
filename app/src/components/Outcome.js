import {useEffect} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {makeStyles, radius, space, useTheme} from '../styles';
import {haptic} from '../utils/device/haptics';
import {IconDisc} from './Icon';
import {Text} from './Text';

const MOODS = {
  good: {icon: 'check-bold', fill: 'gain', halo: 'gainTint', buzz: 'success'},
  bad: {icon: 'close-thick', fill: 'loss', halo: 'lossTint', buzz: 'error'},
  waiting: {icon: 'clock-outline', fill: 'warning', halo: 'warningTint'},
  set: {icon: 'crosshairs-gps', fill: 'link', halo: 'tint', buzz: 'success'},
  skipped: {icon: 'debug-step-over', fill: 'warning', halo: 'warningTint'},
  over: {icon: 'cancel', fill: 'muted', halo: 'well'},
};

/** The verdict, to be seen, felt and read out. */
export function Outcome({mood, title, reason, detail}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {icon, fill, halo, buzz} = MOODS[mood];

  useAnnouncement(reason ? `${title}. ${reason}` : title);
  useEffect(() => {
    if (buzz) haptic(buzz);
  }, [buzz]);

  return (
    <View role="alert" style={styles.outcome}>
      <View style={[styles.halo, {backgroundColor: colors[halo]}]}>
        <IconDisc name={icon} size={76} fill={fill} color="card" />
      </View>
      <Text variant="headline" heading align="center">
        {title}
      </Text>
      {reason && <Text align="center">{reason}</Text>}
      {detail && (
        <Text color="muted" align="center">
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  outcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.s,
  },
  halo: {padding: space.l, marginBottom: space.s, borderRadius: radius.pill},
}));
