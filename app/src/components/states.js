import {ActivityIndicator, View} from 'react-native';
import {makeStyles, space, useTheme} from '../styles';
import {Button} from './Button';
import {IconDisc} from './Icon';
import {Text} from './Text';

const PICTURE_SIZE = 64;

export function Loading({label = 'Loading', style}) {
  const {colors} = useTheme();
  return (
    <View style={[useStyles().centred, style]}>
      <ActivityIndicator aria-label={label} size="large" color={colors.link} />
    </View>
  );
}

export function Empty({icon, picture, title, detail, action, style, ...props}) {
  const styles = useStyles();
  return (
    <View style={[styles.centred, style]} {...props}>
      {picture}
      {icon && <IconDisc name={icon} size={PICTURE_SIZE} />}
      <Text variant="section" align="center">
        {title}
      </Text>
      {detail && (
        <Text color="muted" align="center" style={styles.detail}>
          {detail}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
  title = 'That did not load',
  style,
}) {
  return (
    <Empty
      role="alert"
      picture={
        <IconDisc
          name="alert-circle-outline"
          size={PICTURE_SIZE}
          color="loss"
          fill="lossTint"
        />
      }
      title={title}
      detail={error?.message}
      action={onRetry && {label: 'Retry', kind: 'tinted', onPress: onRetry}}
      style={style}
    />
  );
}

const useStyles = makeStyles(() => ({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.xl,
    paddingHorizontal: space.l,
  },
  detail: {width: '100%', maxWidth: 320},
  action: {minWidth: 200, marginTop: space.s},
}));
