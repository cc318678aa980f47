import {useState} from 'react';
import {View} from 'react-native';
import {
  fonts,
  makeStyles,
  radius,
  size,
  space,
  type,
  useTheme,
} from '../styles';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {Input} from './Input';

export function SearchField({
  value,
  onChangeText,
  placeholder = 'Search',
  onBar,
  style,
  ...props
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        onBar && styles.onBar,
        isFocused && styles.focused,
        style,
      ]}>
      <Icon name="magnify" color="muted" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.well,
  },
  onBar: {backgroundColor: colors.card},
  focused: {borderColor: colors.link, backgroundColor: colors.card},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    fontFamily: fonts.regular,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
