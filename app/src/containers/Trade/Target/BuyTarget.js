import {StyleSheet, View} from 'react-native';
import {Chip, Icon, Row, Text, Touchable} from '../../../components';
import {size, space, useTextScale} from '../../../styles';
import {
  TARGET_LABELS,
  describeDistance,
  targetAt,
  targetText,
} from '../../../utils/targets';
import {Complaint, isMistake} from '../Form/Complaint';
import {FieldCard} from '../Form/FieldCard';
import {FigureInput} from '../../../components/FigureInput';
import {MarketPrice} from './MarketPrice';
import {TargetChart} from './TargetChart';
import {suggestedText} from './useTargetDraft';

const MOVES = [1, 5, 10];
const LEAST_ROOM_FOR_FIGURE = 140;

/** Says which way the price must go, and turns that around. */
function Direction({form, name, hasTwin}) {
  const label = TARGET_LABELS.buy[name];
  const other = name === 'below' ? 'above' : 'below';
  const words = (
    <Text variant="small" color={hasTwin ? 'muted' : 'link'} weight="semibold">
      {label}
    </Text>
  );
  if (hasTwin) return words;

  function turn() {
    // A price that is already on the other side is what the user meant.
    const isPast = form.targets[0].problem?.code === 'already_met';
    const text = isPast
      ? form.texts[name]
      : suggestedText('buy', other, form.market);
    form.change({targets: {[other]: text}});
  }

  return (
    <Touchable
      label={`${label}, change direction`}
      onPress={turn}
      style={styles.direction}>
      {words}
      <Icon name="swap-vertical" size={size.smallIcon} color="link" />
    </Touchable>
  );
}

function Moves({form: {market, texts, setTarget}, name}) {
  const sign = name === 'below' ? -1 : 1;
  return (
    <Row wrap style={styles.row}>
      {MOVES.map(move => {
        const text = targetText(targetAt(market, sign * move));
        return (
          <Chip
            key={move}
            quiet
            label={`${sign < 0 ? '−' : '+'}${move}%`}
            selected={text === texts[name]}
            onPress={() => setTarget(name, text)}
            style={styles.grow}
          />
        );
      })}
    </Row>
  );
}

export function BuyTarget({form, target, hasChart, cardOf, inputOf}) {
  const flexBasis = LEAST_ROOM_FOR_FIGURE * useTextScale();
  const {market, currency, pair} = form;
  const {name, price, problem} = target;
  const card = cardOf(name);
  const isWrong = isMistake(problem);
  return (
    <FieldCard {...card} isWrong={isWrong}>
      <Direction {...{form, name}} hasTwin={form.targets.length > 1} />
      <Row wrap style={styles.row}>
        <View style={[styles.grow, {flexBasis}]}>
          <FigureInput
            variant="headline"
            label={TARGET_LABELS.buy[name]}
            symbol={currency}
            isWrong={isWrong}
            {...inputOf(name)}
          />
        </View>
        <View style={styles.market}>
          {price && market && (
            <Text variant="small" weight="semibold" align="right">
              {describeDistance(price, market)}
            </Text>
          )}
          <MarketPrice form={form} />
        </View>
      </Row>
      {problem && <Complaint align="left" message={problem.message} />}
      {market && <Moves {...{form, name}} />}
      {hasChart && !card.isEditing && (
        <TargetChart {...{pair, currency, price}} />
      )}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  // Large enough for a thumb, without making the card taller.
  direction: {
    alignSelf: 'flex-start',
    minHeight: size.target,
    paddingVertical: space.m,
    marginVertical: -space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  row: {rowGap: 0},
  grow: {flexGrow: 1},
  market: {marginLeft: 'auto', maxWidth: '100%'},
});
