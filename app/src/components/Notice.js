import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {makeStyles, radius, size, space, useTheme} from '../styles';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TONES = {
  info: {icon: 'information-outline', ink: 'link', fill: 'tint'},
  warning: {icon: 'alert-outline', ink: 'warning', fill: 'warningTint'},
  error: {icon: 'alert-circle', ink: 'loss', fill: 'lossTint'},
  success: {icon: 'check-circle', ink: 'gain', fill: 'gainTint'},
};

export function Notice({tone = 'info', title, children, action, icon, style}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {ink, fill} = TONES[tone];
  const isResult = tone === 'error' || tone === 'success';
  const words = [title, children].filter(part => typeof part === 'string');
  useAnnouncement(isResult && words.join('. '));
  return (
    <View
      role={isResult ? 'alert' : 'status'}
      style={[styles.notice, {backgroundColor: colors[fill]}, style]}>
      <Icon name={icon ?? TONES[tone].icon} size={20} color={ink} />
      <View style={styles.words}>
        {title && (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        )}
        {children && (
          <Text variant="label" weight="regular" color={ink}>
            {children}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}>
          <Text variant="label" weight="bold" color={ink} align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  notice: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.field,
  },
  words: {flex: 1, paddingVertical: 10},
  action: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '40%',
    justifyContent: 'center',
  },
}));
