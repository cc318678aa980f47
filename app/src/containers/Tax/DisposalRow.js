import {MATCH_RULES} from '@exchange/core/tax/methods';
import {StyleSheet, View} from 'react-native';
import {AssetIcon, Row, Tag, Text, Touchable} from '../../components';
import {usePrint} from '../../hooks/usePrint';
import {size, space} from '../../styles';
import {formatDay} from '../../utils/dates';
import {Gain} from './Gain';

function tagsOf({matches, isProvisional, needsCost}) {
  const rules = matches.map(({rule, isOverAYear}) =>
    isOverAYear ? 'Over a year' : MATCH_RULES[rule],
  );
  return [
    ...[...new Set(rules)].map(label => ({label, quiet: true})),
    isProvisional && {label: 'Provisional', quiet: true},
    needsCost && {label: 'Needs cost'},
  ].filter(Boolean);
}

export function DisposalRow({disposal, currency, onPress}) {
  const print = usePrint();
  const {time, asset, amount, proceeds, cost, gain} = disposal;
  const title = `Sell ${print.amount(amount, asset)}`;
  const tags = tagsOf(disposal);
  const label = [
    title,
    print.amount(gain, currency, {signed: true}),
    formatDay(time),
    ...tags.map(tag => tag.label),
  ].join(', ');
  return (
    <Touchable {...{label, onPress}} aria-haspopup="dialog" style={styles.row}>
      <AssetIcon asset={asset} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text weight="semibold" style={styles.start}>
            {title}
          </Text>
          <Gain value={gain} currency={currency} />
        </View>
        <View style={styles.line}>
          <Row wrap gap={space.xs} style={styles.start}>
            <Text variant="small" color="muted">
              {formatDay(time)}
            </Text>
            {tags.map(tag => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Row>
          <Text variant="small" color="muted" align="right">
            {`${print.amount(proceeds, currency)} − ${print.amount(cost, currency)}`}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
  },
  lines: {flex: 1, gap: space.xxs},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.s,
  },
  start: {flexGrow: 1, maxWidth: '100%'},
});
