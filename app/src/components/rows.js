import {memo} from 'react';
import {View} from 'react-native';
import {Switch} from 'react-native-paper';
import {
  makeStyles,
  radius,
  size,
  space,
  useTextScale,
  useTheme,
} from '../styles';
import {Amount} from './Amount';
import {CopyButton} from './CopyButton';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Draws a string as text, and anything else as it is. */
const textOr = (content, props) =>
  typeof content === 'string' ? <Text {...props}>{content}</Text> : content;

const LEAST_ROOM_FOR_WORDS = 96;

/** `right` moves below the words when it would leave them too little room. */
export function ListRow({
  left,
  title,
  detail,
  right,
  chevron,
  onPress,
  label,
  style,
  ...props
}) {
  const styles = useStyles();
  const flexBasis = LEAST_ROOM_FOR_WORDS * useTextScale();
  const content = (
    <>
      {left}
      <View style={styles.middle}>
        <View style={[styles.words, {flexBasis}]}>
          {textOr(title, {weight: 'semibold'})}
          {textOr(detail, {variant: 'small', color: 'muted'})}
        </View>
        {Boolean(right) && (
          <View style={styles.right}>
            {textOr(right, {weight: 'semibold', align: 'right'})}
          </View>
        )}
      </View>
      {chevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}>
      {content}
    </Touchable>
  );
}

/** An outlined row that shows a choice, with a way to change it. */
export function ChoiceCard({action = 'Change', dense, ...props}) {
  const styles = useStyles();
  const right = props.onPress && (
    <Row gap={0}>
      <Text variant="label" color="link">
        {action}
      </Text>
      <Icon name="chevron-right" size={20} color="link" />
    </Row>
  );
  return (
    <ListRow
      right={right}
      style={[styles.choice, dense && styles.dense]}
      {...props}
    />
  );
}

export function SwitchRow({title, detail, value, onChange, disabled}) {
  const {colors} = useTheme();
  const control = (
    <Switch
      aria-label={title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      color={colors.primary}
    />
  );
  return <ListRow title={title} detail={detail} right={control} />;
}

/**
 * A label and its figure, which moves below rather than lose a digit. With an
 * `asset`, the value is an amount of it.
 */
export const ValueRow = memo(function ValueRow({
  label,
  value,
  asset,
  unhidden,
  strong,
  color,
  copy,
}) {
  const styles = useStyles();
  const look = {
    variant: strong ? 'title' : 'body',
    weight: strong ? 'bold' : 'semibold',
    align: 'right',
    color,
    style: styles.shrinks,
  };
  return (
    <Row justify="space-between" wrap style={styles.value}>
      <Text
        variant={strong ? 'section' : 'body'}
        color={strong ? 'text' : 'muted'}
        style={styles.shrinks}>
        {label}
      </Text>
      <Row gap={0} style={styles.figure}>
        {asset ? (
          <Amount {...{value, asset, unhidden}} {...look} />
        ) : (
          textOr(value, look)
        )}
        {copy && (
          <CopyButton
            kind="plain"
            value={copy === true ? value : copy}
            label={`Copy ${label.toLowerCase()}`}
          />
        )}
      </Row>
    </Row>
  );
});

const useStyles = makeStyles(({colors}) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  words: {flexGrow: 1, flexShrink: 1},
  right: {marginLeft: 'auto', maxWidth: '100%'},
  choice: {
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.field,
  },
  dense: {minHeight: size.target, paddingVertical: space.xxs},
  value: {minHeight: 32, rowGap: 0, alignContent: 'center'},
  figure: {marginLeft: 'auto', flexShrink: 1, maxWidth: '100%'},
  shrinks: {flexShrink: 1, minWidth: 0},
}));
