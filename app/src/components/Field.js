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
import {Row} from './layout';
import {Text} from './Text';

/** The label, outline and message that every kind of field shares. */
export function FieldFrame({label, error, hint, isFocused, children}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}>
        {children}
      </View>
      {error ? (
        <Row role="alert" gap={space.xs}>
          <Icon name="alert-circle" size={size.smallIcon} color="loss" />
          <Text variant="small" color="loss" style={styles.message}>
            {error}
          </Text>
        </Row>
      ) : (
        hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function Field({
  label,
  error,
  hint,
  right,
  secure,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        secureTextEntry={secure && !isRevealed}
        {...(secure && {autoCapitalize: 'none', autoCorrect: false})}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {right}
      {secure && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide what I type' : 'Show what I type'}
          color="muted"
          onPress={() => setRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({colors}) => ({
  field: {gap: space.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}`},
  invalid: {borderColor: colors.loss},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 2,
    padding: space.m,
    borderRadius: radius.field,
    fontFamily: fonts.regular,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 132, textAlignVertical: 'top'},
  message: {flex: 1},
}));
