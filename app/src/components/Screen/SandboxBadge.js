import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsSandbox} from '../../store/connection';
import {makeStyles, radius, space} from '../../styles';
import {Text} from '../Text';

export function SandboxBadge({onBar}) {
  const styles = useStyles();
  if (!useSelector(selectIsSandbox)) return null;
  return (
    <View style={[styles.badge, !onBar && styles.offBar]}>
      <Text variant="caption" modest color={onBar ? 'barWarning' : 'warning'}>
        Sandbox
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  badge: {
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.barPill,
  },
  offBar: {
    backgroundColor: colors.warningTint,
    boxShadow: `0 0 0 1px ${colors.badge}`,
  },
}));
