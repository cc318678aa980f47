import {useDispatch, useSelector} from 'react-redux';
import {Button, Notice, Row} from '../../components';
import {RiskNotice} from '../../components/Legal/RiskNotice';
import {selectIsOffline} from '../../store/connection';
import {useCardAllowanceQuery} from '../../store/payments';
import {selectUser} from '../../store/session';
import {amountReopened} from '../../store/trade';
import {StepLayout} from './StepLayout';
import {useIsSettled} from './useIsSettled';
import {useWayOut} from './useWayOut';

export function RiskBanner() {
  const {country} = useSelector(selectUser);
  if (country !== 'GB') return null;
  return <RiskNotice weight="semibold" />;
}

/** The second step: terms over the button that confirms them, and any refusal or `notice`. */
export function ConfirmLayout({
  trade,
  isPlacing,
  docked,
  label,
  loading,
  notice,
  onConfirm,
  children,
}) {
  const {error, quote} = trade;
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const {data: cardAllowance} = useCardAllowanceQuery(undefined, {
    skip: error?.code !== 'card_limit',
  });
  const wayOut = useWayOut(error, trade, cardAllowance);
  const isSettled = useIsSettled(quote?.body.payMethod ?? 'balance');

  const footer = (
    <>
      {isOffline && <Notice tone="error">You are offline</Notice>}
      {!isOffline && error && (
        <Notice tone="error" action={wayOut}>
          {error.message}
        </Notice>
      )}
      {!isOffline && !error && notice}
      <Row>
        {docked && (
          <Button
            kind="tinted"
            label="Back"
            disabled={isPlacing}
            onPress={() => dispatch(amountReopened())}
          />
        )}
        <Button
          grow
          label={label}
          onPress={onConfirm}
          loading={isPlacing || loading}
          disabled={isOffline}
          paused={!isSettled}
          takesFocus
        />
      </Row>
    </>
  );
  return <StepLayout footer={footer}>{children}</StepLayout>;
}
