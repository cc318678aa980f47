import {useId, useState} from 'react';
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
export function FieldFrame({
  label,
  error,
  hint,
  messageId,
  isFocused,
  children,
}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
          error && isFocused && styles.invalidRing,
        ]}>
        {children}
      </View>
      {error ? (
        <Row id={messageId} role="alert" gap={space.xs}>
          <Icon name="alert-circle" size={size.smallIcon} color="loss" />
          <Text variant="small" color="loss" style={styles.message}>
            {error}
          </Text>
        </Row>
      ) : (
        hint && (
          <Text id={messageId} variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** A phone puts its keyboard away after the last field. A browser keeps the focus there. */
const enterKey = (enterKeyHint, onSubmitEditing) => ({
  enterKeyHint,
  onSubmitEditing,
  submitBehavior: enterKeyHint === 'next' ? 'submit' : 'blurAndSubmit',
  blurOnSubmit: false,
});

export function Field({
  label,
  error,
  hint,
  right,
  secure,
  onFocus,
  onBlur,
  onSubmitEditing,
  enterKeyHint,
  style,
  ...props
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const messageId = useId();
  const message = error || hint || undefined;
  return (
    <FieldFrame {...{label, error, hint, messageId, isFocused}}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={message && messageId}
        accessibilityHint={message}
        {...(!props.multiline && enterKey(enterKeyHint, onSubmitEditing))}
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
  invalidRing: {boxShadow: `0 0 0 1px ${colors.loss}`},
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
