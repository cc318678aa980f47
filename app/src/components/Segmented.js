import {View} from 'react-native';
import {makeStyles, radius, size, space} from '../styles';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** `compact` fits many choices in a row. An option's `Picture` stands in for its label. */
export function Segmented({options, value, onChange, label, compact, style}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isChosen = option.value === value;
        const color = isChosen ? 'link' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View
              style={[
                styles.face,
                compact && styles.compact,
                isChosen && styles.thumb,
              ]}>
              {option.Picture ? (
                <option.Picture color={color} />
              ) : (
                <Text
                  variant={compact ? 'label' : 'body'}
                  modest={compact}
                  weight={isChosen ? 'bold' : 'semibold'}
                  color={color}
                  align="center">
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Tabs for the blue header. */
export function HeaderTabs({options, value, onChange, label}) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.tab}>
            <Text
              modest
              weight={isChosen ? 'bold' : 'semibold'}
              color={isChosen ? 'onBar' : 'onBarMuted'}>
              {option.label}
            </Text>
            <View style={[styles.underline, isChosen && styles.lit]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // A pill on one line, which large text can make two.
    borderRadius: radius.sheet,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    padding: 3,
    borderRadius: radius.pill,
  },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.well,
  },
  compact: {
    minWidth: size.target - 6,
    alignItems: 'center',
    paddingHorizontal: 0,
  },
  thumb: {backgroundColor: colors.thumb, borderColor: colors.hairline},
  tabs: {flexDirection: 'row', flexWrap: 'wrap', marginBottom: -space.xs},
  tab: {
    flexGrow: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  underline: {width: 56, height: 3, borderRadius: radius.pill},
  lit: {backgroundColor: colors.onBar},
}));
