import {memo} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useDispatch} from 'react-redux';
import {Icon, Row, Segmented, Text, Touchable} from '../../../components';
import {draftChanged} from '../../../store/trade';
import {makeStyles, radius, size, space, useTextScale} from '../../../styles';
import {PairChoice} from '../../../components/PairChoice';

const SIDES = [
  {value: 'buy', label: 'Buy'},
  {value: 'sell', label: 'Sell'},
];
const MODES = [
  {value: 'now', label: 'Now', icon: 'flash-outline'},
  {value: 'target', label: 'At a price', icon: 'crosshairs-gps'},
  {value: 'plan', label: 'Repeat', icon: 'repeat', onlyFor: 'buy'},
];

const SIDES_WIDTH = 160;
const ROOM_FOR_ICONS = 350;

/** Buy or sell, and which coin. */
export const MarketChoice = memo(function MarketChoice({
  side,
  asset,
  currency,
}) {
  const dispatch = useDispatch();
  const change = changes => dispatch(draftChanged(changes));
  const maxWidth = SIDES_WIDTH * useTextScale();
  return (
    <Row justify="space-between" wrap>
      <Segmented
        label="Buy or sell"
        options={SIDES}
        value={side}
        onChange={chosen => change({side: chosen})}
        style={{flexGrow: 1, maxWidth}}
      />
      <PairChoice {...{asset, currency}} onChange={change} />
    </Row>
  );
});

/** Now, at a price, or again and again. */
export const ModeChoice = memo(function ModeChoice({side, mode}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {width} = useWindowDimensions();
  const hasIcons = width / useTextScale() >= ROOM_FOR_ICONS;
  const modes = MODES.filter(({onlyFor = side}) => onlyFor === side);
  return (
    <View role="radiogroup" aria-label="When" style={styles.track}>
      {modes.map(({value, label, icon}) => {
        const color = value === mode ? 'link' : 'muted';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === mode}
            label={label}
            onPress={() => dispatch(draftChanged({mode: value}))}
            style={[
              styles.mode,
              hasIcons && styles.even,
              value === mode && styles.chosen,
            ]}>
            {hasIcons && <Icon name={icon} size={18} color={color} />}
            <Text variant="label" color={color} modest>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

/** Both, unless the draft changes an order or a plan, which keeps its own. */
export const Choices = ({draft: {side, asset, currency, mode, original}}) =>
  !original && (
    <>
      <MarketChoice {...{side, asset, currency}} />
      <ModeChoice {...{side, mode}} />
    </>
  );

const useStyles = makeStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    boxShadow: `inset 0 0 0 1px ${colors.hairline}`,
  },
  mode: {
    flexGrow: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
  },
  even: {flexBasis: 0, paddingHorizontal: 0},
  chosen: {
    backgroundColor: colors.tint,
    boxShadow: `inset 0 0 0 1.5px ${colors.link}`,
  },
}));
