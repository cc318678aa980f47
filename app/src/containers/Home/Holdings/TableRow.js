import {assetOf, isFiat, pairOf} from '@exchange/core/assets';
import {formatPercent} from '@exchange/core/format';
import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  AssetIcon,
  ChangePill,
  Row,
  Tag,
  Text,
  Touchable,
} from '../../../components';
import {Freshness} from '../../../components/Freshness';
import {useAccountGate} from '../../../hooks/useAccountGate';
import {useOpenTrade} from '../../../hooks/useOpenTrade';
import {selectIsEnabled} from '../../../store/market';
import {makeStyles, radius, size, space} from '../../../styles';
import {goTo} from '../../../utils/navigation';

export function Cell({column: {by, width}, style, ...props}) {
  const styles = useStyles();
  const side = by === 'name' ? styles.start : styles.end;
  return (
    <View role="cell" style={[side, {flexGrow: width}, style]} {...props} />
  );
}

const Plain = props => (
  <Text
    variant="label"
    weight="regular"
    align="right"
    style={useStyles().fits}
    {...props}
  />
);

const Note = props => <Text variant="small" color="muted" {...props} />;

function Name({asset, label, note}) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => goTo('Holding', {asset})}
      style={styles.name}>
      <AssetIcon asset={asset} size={32} />
      <View style={styles.words}>
        <Text weight="semibold">{assetOf(asset).name}</Text>
        <Note>{note}</Note>
      </View>
    </Touchable>
  );
}

function SmallButton({action, asset, disabled, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      label={`${action} ${asset}`}
      style={styles.target}
      {...{disabled, onPress}}>
      <Text
        variant="label"
        align="center"
        color={disabled ? 'disabled' : 'link'}
        style={[styles.pill, disabled && styles.disabled]}>
        {action}
      </Text>
    </Touchable>
  );
}

const Buttons = memo(function Buttons({asset}) {
  const styles = useStyles();
  const {offline, guard} = useAccountGate();
  const openTrade = useOpenTrade();
  const isEnabled = useSelector(state => selectIsEnabled(state, asset));
  const trade = (action, side) => ({
    action,
    disabled: offline || !isEnabled,
    onPress: () => openTrade({side, asset}),
  });
  const deposit = {
    action: 'Deposit',
    disabled: offline,
    onPress: guard(() => goTo('Deposit', {asset})),
  };
  const forCoins = assetOf(asset).tradable
    ? [trade('Buy', 'buy'), trade('Sell', 'sell')]
    : [];
  const buttons = isFiat(asset) ? [deposit] : forCoins;
  return (
    <Row gap={6} justify="center" style={styles.buttons}>
      {buttons.map(button => (
        <SmallButton key={button.action} asset={asset} {...button} />
      ))}
      {buttons.length === 0 && <Tag label="Hold only" />}
    </Row>
  );
});

const CONTENTS = {
  name: ({asset, label, note}) => <Name {...{asset, label, note}} />,
  amount: ({amount}) => <Plain>{amount}</Plain>,
  price: ({asset, price}) =>
    price && (
      <>
        <Plain>{price}</Plain>
        <Freshness pairs={[pairOf(asset, 'EUR')]} />
      </>
    ),
  day: ({dayPct}) => dayPct !== undefined && <ChangePill percent={dayPct} />,
  value: ({value}) => <Plain weight="bold">{value}</Plain>,
  averageCost: ({averageCost}) => <Plain>{averageCost}</Plain>,
  return: ({profit, profitPct, direction, isEstimate}) =>
    profit && (
      <>
        <ChangePill percent={direction} text={profit} />
        {typeof profitPct === 'number' && (
          <Note>{`${isEstimate ? 'Est. ' : ''}${formatPercent(profitPct)}`}</Note>
        )}
      </>
    ),
  share: ({share}) => <Plain>{share}</Plain>,
};

/** A coin or a currency. Its figures are text, and cash has only some of them. */
export const TableRow = memo(function TableRow({columns, ...figures}) {
  const styles = useStyles();
  return (
    <Row role="row" gap={0} style={styles.row}>
      {columns.map(column => (
        <Cell key={column.title} column={column}>
          {column.by ? (
            CONTENTS[column.by](figures)
          ) : (
            <Buttons asset={figures.asset} />
          )}
        </Cell>
      ))}
    </Row>
  );
});

const useStyles = makeStyles(({colors}) => ({
  row: {minHeight: size.row, borderTopWidth: 1, borderColor: colors.hairline},
  start: {flexBasis: 0, alignItems: 'flex-start'},
  end: {flexBasis: 0, alignItems: 'flex-end'},
  fits: {maxWidth: '100%', paddingLeft: space.xs},
  name: {
    maxWidth: '100%',
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderRadius: radius.field,
  },
  words: {flexShrink: 1},
  buttons: {alignSelf: 'stretch', marginLeft: space.m},
  target: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    paddingVertical: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  disabled: {backgroundColor: colors.disabledFill},
}));
