import {tradingProblem} from '@exchange/core/accounts';
import {memo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, IconDisc, Row, Text, Touchable} from '../../components';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {selectUser} from '../../store/session';
import {makeStyles, radius, size, space, useTextScale} from '../../styles';
import {goTo} from '../../utils/navigation';

const ROOM_FOR_FIVE = 350;
const ROOM_FOR_PILLS = 1120;

const useRoom = () => useWindowDimensions().width / useTextScale();

/** Whether the actions are pills beside the total, rather than discs under the chart. */
export const useHasPills = () => useRoom() >= ROOM_FOR_PILLS;

function useActions({canSell, canWithdraw}) {
  const {offline, guard} = useAccountGate();
  const openTrade = useOpenTrade();
  // For those who may not trade, each button stays a way to find out why.
  const mayTrade = useSelector(state => {
    const user = selectUser(state);
    return Boolean(user) && !tradingProblem(user);
  });
  return [
    ['Buy', 'plus', () => openTrade({side: 'buy'})],
    ['Sell', 'minus', () => openTrade({side: 'sell'}), canSell],
    ['Convert', 'swap-horizontal', () => openTrade({mode: 'convert'}), canSell],
    ['Deposit', 'tray-arrow-down', guard(() => goTo('Deposit'))],
    ['Withdraw', 'tray-arrow-up', guard(() => goTo('Withdraw')), canWithdraw],
  ].map(([label, icon, onPress, isPossible = true]) => ({
    label,
    icon,
    onPress: () => onPress(),
    disabled: offline || (mayTrade && !isPossible),
  }));
}

function RoundButton({icon, isMain, style, ...props}) {
  const styles = useStyles();
  const {label, disabled} = props;
  const [fill, color] = isMain ? ['white', 'brand'] : ['barButton', 'onBar'];
  return (
    <Touchable
      style={[styles.round, disabled && styles.dimmed, style]}
      {...props}>
      <IconDisc name={icon} size={size.target} fill={fill} color={color} />
      <Text variant="label" color="onBar" align="center" modest>
        {label}
      </Text>
    </Touchable>
  );
}

/** The five things that people come to do. */
export const Actions = memo(function Actions(possible) {
  const styles = useStyles();
  const actions = useActions(possible);
  const room = useRoom();
  if (useHasPills()) {
    return (
      <Row wrap style={styles.pills}>
        {actions.map((action, nth) => (
          <Button
            key={action.label}
            kind={nth === 0 ? 'hero' : 'heroTinted'}
            style={styles.pill}
            {...action}
          />
        ))}
      </Row>
    );
  }
  return (
    <Row wrap gap={0} justify="center" style={styles.discs}>
      {actions.map((action, nth) => (
        <RoundButton
          key={action.label}
          isMain={nth === 0}
          style={room < ROOM_FOR_FIVE && styles.third}
          {...action}
        />
      ))}
    </Row>
  );
});

const useStyles = makeStyles(() => ({
  pills: {flexGrow: 1, maxWidth: '100%'},
  pill: {flexGrow: 1, paddingHorizontal: space.m},
  discs: {marginHorizontal: -space.s, rowGap: space.s},
  round: {
    width: '20%',
    alignItems: 'center',
    gap: space.xxs,
    borderRadius: radius.field,
  },
  third: {width: '33%'},
  dimmed: {opacity: 0.5},
}));
