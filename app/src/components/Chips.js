import {ScrollView, View} from 'react-native';
import {makeStyles, radius, size, space} from '../styles';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A `quiet` chip is outlined when selected, so as not to rival a main button. */
export function Chip({
  label,
  selected,
  quiet,
  icon,
  trailingIcon,
  style,
  ...props
}) {
  const styles = useStyles();
  const resting = props.disabled ? 'disabled' : 'text';
  const [chosenInk, chosenStyle] = quiet
    ? ['link', styles.outlined]
    : ['onPrimary', styles.selected];
  const ink = selected ? chosenInk : resting;
  return (
    <Touchable label={label} style={[styles.target, style]} {...props}>
      <View style={[styles.chip, selected && chosenStyle]}>
        {icon && <Icon name={icon} size={size.smallIcon} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={size.smallIcon} color={ink} />
        )}
      </View>
    </Touchable>
  );
}

/** One choice among several, in a row that scrolls when it must. */
export function Chips({options, value, onChange, label}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  // It scrolls under the page's margins, rather than being cut off at them.
  scroller: {flexGrow: 0, marginHorizontal: -space.l},
  row: {flexDirection: 'row', gap: space.s, paddingHorizontal: space.l},
  target: {
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minHeight: size.chip,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  selected: {backgroundColor: colors.primary},
  outlined: {
    backgroundColor: colors.tint,
    boxShadow: `inset 0 0 0 1.5px ${colors.link}`,
  },
}));
