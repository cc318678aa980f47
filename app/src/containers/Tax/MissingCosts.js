import {useState} from 'react';
import {View} from 'react-native';
import {Button, Notice} from '../../components';
import {CostSheet} from '../../components/CostSheet';
import {usePrint} from '../../hooks/usePrint';
import {makeStyles, radius, size, space, useTextScale} from '../../styles';
import {formatUnhidden} from '../../utils/amounts';
import {formatDate} from '../../utils/dates';

const LEAST_ROOM_FOR_WORDS = 240;

/** Asks for the cost of deposited coins that were sold, one deposit at a time. */
export function MissingCosts({
  report: {depositsWithoutCost: deposits, currency},
}) {
  const styles = useStyles();
  const flexBasis = LEAST_ROOM_FOR_WORDS * useTextScale();
  const print = usePrint();
  const [asked, setAsked] = useState();
  if (deposits.length === 0) return null;
  const [{reference: id, asset, amount, time}] = deposits;
  return (
    <View style={styles.card}>
      <Notice
        tone="warning"
        title={
          deposits.length === 1
            ? 'One deposit needs its purchase cost'
            : `${deposits.length} deposits need their purchase cost`
        }
        style={[styles.words, {flexBasis}]}>
        {`${print.amount(amount, asset)}, received ${formatDate(time)}. Until you add it, the cost counts as ${formatUnhidden('0', currency)}.`}
      </Notice>
      <Button
        kind="warning"
        label="Add cost"
        onPress={() => setAsked({id, asset, amount})}
        style={styles.button}
      />
      {asked && (
        <CostSheet deposit={asked} onClose={() => setAsked(undefined)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.field,
    backgroundColor: colors.warningTint,
  },
  words: {flexGrow: 1, flexShrink: 1, paddingRight: space.xs},
  button: {
    minHeight: size.target,
    paddingHorizontal: space.m,
    marginRight: space.s,
    marginVertical: space.s,
  },
}));
