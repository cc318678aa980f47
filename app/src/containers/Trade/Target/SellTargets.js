import {priceAtTarget} from '@exchange/core/targets';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {Divider, Row, Text} from '../../../components';
import {Emphasis} from '../../../components/Emphasis';
import {space, useTextScale, useTheme} from '../../../styles';
import {formatUnhidden} from '../../../utils/amounts';
import {TARGET_LABELS, describeDistance} from '../../../utils/targets';
import {Complaint, isMistake} from '../Form/Complaint';
import {FieldCard} from '../Form/FieldCard';
import {FigureInput} from '../../../components/FigureInput';
import {CostNote, Profit} from '../Review/Profit';
import {suggestedText} from './useTargetDraft';

const LEAST_ROOM_FOR_FIGURE = 140;
const SWITCH_NAMES = {above: 'Take profit', below: 'Stop loss'};

/** Either end can be off, but not both: turning the last one off turns the other on. */
function textsAfterSwitch({texts, market}, name) {
  const other = name === 'above' ? 'below' : 'above';
  const textOf = each => texts[each] ?? suggestedText('sell', each, market);
  return name in texts
    ? {[other]: textOf(other)}
    : {...texts, [name]: textOf(name)};
}

function Proceeds({form: {pair, currency, priced}, price}) {
  const sale = priceAtTarget(
    {pair, side: 'sell', amount: priced.amount},
    price,
  );
  return (
    <>
      <Divider style={styles.rule} />
      <Row wrap justify="space-between" style={styles.proceeds}>
        <Emphasis
          variant="label"
          weight="regular"
          text={`You get about *${formatUnhidden(sale.total, currency)}*`}
        />
        <Profit pair={pair} sale={sale} />
      </Row>
    </>
  );
}

function SellTarget({form, name, cardOf, inputOf}) {
  const {colors} = useTheme();
  const flexBasis = LEAST_ROOM_FOR_FIGURE * useTextScale();
  const {market, currency, priced} = form;
  const target = form.targets.find(each => each.name === name);
  const {price, problem} = target ?? {};
  const isWrong = isMistake(problem);
  const label = TARGET_LABELS.sell[name];
  return (
    <FieldCard {...cardOf(name)} isWrong={isWrong}>
      <Row style={styles.head}>
        {target ? (
          <View style={styles.words}>
            <Text variant="small" color="muted">
              {label}
            </Text>
            <Row wrap gap={0} align="baseline">
              <View style={[styles.grow, {flexBasis}]}>
                <FigureInput
                  variant="headline"
                  symbol={currency}
                  {...{label, isWrong}}
                  {...inputOf(name)}
                />
              </View>
              {price && market && (
                <Text variant="small" color="muted">
                  {describeDistance(price, market)}
                </Text>
              )}
            </Row>
          </View>
        ) : (
          <View style={styles.words}>
            <Text weight="semibold">{SWITCH_NAMES[name]}</Text>
            <Text variant="small" color="muted">
              {`Also sell if the price ${name === 'above' ? 'rises' : 'falls'}`}
            </Text>
          </View>
        )}
        <Switch
          aria-label={SWITCH_NAMES[name]}
          value={Boolean(target)}
          color={colors.primary}
          onValueChange={() =>
            form.change({targets: textsAfterSwitch(form, name)})
          }
        />
      </Row>
      {problem && <Complaint align="left" message={problem.message} />}
      {price && priced && !problem && <Proceeds {...{form, price}} />}
    </FieldCard>
  );
}

/** A take-profit, a stop-loss, or both on the same coins. */
export function SellTargets(props) {
  const {pair, targets, priced} = props.form;
  return (
    <>
      <SellTarget name="above" {...props} />
      {targets.length > 1 && (
        <Row style={styles.between}>
          <Divider style={styles.grow} />
          <Text variant="small" weight="semibold" color="muted" modest>
            Whichever comes first
          </Text>
          <Divider style={styles.grow} />
        </Row>
      )}
      <SellTarget name="below" {...props} />
      {priced && <CostNote pair={pair} />}
    </>
  );
}

const styles = StyleSheet.create({
  head: {minHeight: 40},
  words: {flex: 1},
  grow: {flexGrow: 1},
  rule: {marginTop: space.xxs},
  proceeds: {paddingTop: space.s, rowGap: 0},
  between: {marginVertical: -space.xs, paddingHorizontal: space.m},
});
