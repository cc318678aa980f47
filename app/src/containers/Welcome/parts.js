import {CURRENCIES} from '@exchange/core/assets';
import {formatRounded} from '@exchange/core/format';
import {MIN_ORDER_TOTAL} from '@exchange/core/limits';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, Notice, Row, Stack, Text} from '../../components';
import {useFittedSize} from '../../components/Figure';
import {TradingCosts} from '../../components/TradingCosts';
import {selectIsOffline, selectIsSandbox} from '../../store/connection';
import {selectSignOutReason, trySandbox} from '../../store/session';
import {space} from '../../styles';
import {goTo} from '../../utils/navigation';

export function pitch() {
  const least = CURRENCIES.map(currency =>
    formatRounded(MIN_ORDER_TOTAL, currency),
  );
  return `Buy now, at your price or on repeat, from ${least.join(' or ')}. Follow live prices and all you hold in one place.`;
}

export const Farewell = () =>
  useSelector(selectSignOutReason) === 'deleted' && (
    <Notice tone="success" title="Your account has been deleted" />
  );

/** `children(buttons)` lays out the buttons, which only a sandbox has. */
export function SandboxOffer({
  kind,
  align,
  buttonStyle,
  children = buttons => <Row wrap>{buttons}</Row>,
}) {
  const dispatch = useDispatch();
  const isSandbox = useSelector(selectIsSandbox);
  const isOffline = useSelector(selectIsOffline);
  const [{opening, error}, setAttempt] = useState({});
  if (!isSandbox) return children(null);

  function buttonFor(label, {sample, ...look}) {
    function open() {
      setAttempt({opening: label});
      dispatch(trySandbox({sample})).catch(failure =>
        setAttempt({error: failure}),
      );
    }
    return (
      <Button
        {...look}
        label={label}
        onPress={open}
        loading={opening === label}
        paused={Boolean(opening) && opening !== label}
        disabled={isOffline}
        grow={!buttonStyle}
        style={buttonStyle}
      />
    );
  }

  return (
    <Stack gap={space.s}>
      {children(
        <>
          {buttonFor('Try the sandbox', {kind})}
          {buttonFor('See a sample portfolio', {
            kind: 'heroTinted',
            sample: true,
          })}
        </>,
      )}
      <Text variant="small" color="onBarMuted" align={align}>
        A verified account with play money, new or with a year behind it. All
        prices here are simulated.
      </Text>
      {error && <Notice tone="error">{error.message}</Notice>}
    </Stack>
  );
}

export const Costs = ({currency, variant}) => (
  <Stack gap={space.s}>
    <Row justify="space-between" wrap>
      <Text variant={variant} heading>
        What it costs
      </Text>
      <Button kind="text" label="All fees" onPress={() => goTo('Fees')} />
    </Row>
    <TradingCosts
      currency={currency}
      note="Deposits and cash withdrawals are free. Withdrawing coins has a fixed fee, shown before you confirm."
    />
  </Stack>
);

const HEADLINE_EMS = 11.6;

/** It shrinks to keep each sentence on one line. */
export function Headline({variant, ...props}) {
  const {fontSize, onLayout} = useFittedSize(HEADLINE_EMS, variant);
  return (
    <View onLayout={onLayout}>
      <Text
        variant={variant}
        color="onBar"
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.15}}
        {...props}>
        {'Buy and sell twelve coins.\nSee every cost first.'}
      </Text>
    </View>
  );
}
