import {useEffect, useRef} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {makeStyles, radius, size, space, useTheme} from '../styles';
import {Icon, IconDisc} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const KINDS = {
  primary: {fill: 'primary', ink: 'onPrimary'},
  tinted: {fill: 'tint', ink: 'link'},
  danger: {fill: 'lossTint', ink: 'loss'},
  warning: {fill: 'warning', ink: 'warningTint'},
  text: {ink: 'link', disabled: {ink: 'disabled'}},
  hero: {fill: 'white', ink: 'brand', disabled: {ink: 'onBarMuted'}},
  heroTinted: {fill: 'barPill', ink: 'onBar', disabled: {ink: 'onBarMuted'}},
};
const DISABLED = {fill: 'disabledFill', ink: 'disabled'};

/**
 * A pill. `grow` shares a row with its neighbours. `loading` ignores presses, as
 * does `paused`, without changing its look. `takesFocus` draws the keyboard to it.
 */
export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled = false,
  loading = false,
  paused = false,
  takesFocus = false,
  grow,
  style,
  ...props
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {fill, ink} = disabled
    ? (KINDS[kind].disabled ?? DISABLED)
    : KINDS[kind];
  const ref = useRef(null);
  const wantsFocus = takesFocus && !paused;
  useEffect(() => {
    if (wantsFocus) ref.current.focus();
  }, [wantsFocus]);
  const isHero = kind.startsWith('hero');
  return (
    <TouchableRipple
      ref={ref}
      role="button"
      aria-label={label}
      aria-busy={loading}
      borderless
      disabled={disabled || paused}
      onPress={() => loading || onPress()}
      style={[
        styles.button,
        {backgroundColor: colors[fill]},
        (isHero || kind === 'text') && styles.compact,
        isHero && disabled && styles.dashed,
        grow && styles.grow,
        style,
      ]}
      {...props}>
      <View style={styles.content}>
        {loading && <ActivityIndicator aria-hidden color={colors[ink]} />}
        {icon && !loading && <Icon name={icon} size={20} color={ink} />}
        <Text weight="bold" color={ink} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const ICON_BUTTONS = {
  well: {fill: 'well', color: 'text', size: size.chip},
  tinted: {fill: 'tint', color: 'link', size: size.target},
  primary: {fill: 'primary', color: 'onPrimary', size: size.target},
};

export function IconButton({
  icon,
  kind = 'plain',
  color,
  children,
  style,
  ...props
}) {
  const styles = useStyles();
  const disc = ICON_BUTTONS[kind];
  const ink = props.disabled ? 'disabled' : (color ?? disc?.color);
  return (
    <Touchable style={[styles.target, style]} {...props}>
      {disc ? (
        <IconDisc {...disc} name={icon} color={ink} />
      ) : (
        <Icon name={icon} color={ink} />
      )}
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {
    minHeight: size.button,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  compact: {minHeight: size.target, paddingHorizontal: space.s},
  dashed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.onBarMuted,
  },
  grow: {flexGrow: 1, flexShrink: 1, flexBasis: 'auto', minWidth: '30%'},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: {flexShrink: 1},
  target: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
