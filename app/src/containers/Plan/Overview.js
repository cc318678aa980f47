import {assetOf, splitPair} from '@exchange/core/assets';
import {MAX_SHORT_RUNS} from '@exchange/core/plans';
import {Decimal} from '@exchange/core/money';
import {useSelector} from 'react-redux';
import {ListRow, Notice, Stack, StatusLabel} from '../../components';
import {Emphasis} from '../../components/Emphasis';
import {PlanIcon} from '../../components/PlanIcon';
import {useAccountGate} from '../../hooks/useAccountGate';
import {usePrint} from '../../hooks/usePrint';
import {selectAvailable} from '../../store/portfolio';
import {space} from '../../styles';
import {formatTime, formatWeekday} from '../../utils/dates';
import {goTo} from '../../utils/navigation';
import {PLAN_STATUSES, describeSchedule} from '../../utils/plans';
import {Worth} from './Worth';

const PAUSE_REASONS = {
  user: 'You paused it. Nothing is bought until you resume it.',
  short: `We paused it after ${MAX_SHORT_RUNS} buys in a row found too little cash.`,
  frozen: 'We paused it when your account was put on hold.',
};

function NextBuy({plan: {nextRunAt, pauseReason}}) {
  if (!nextRunAt) {
    return (
      <Notice tone="warning" icon="pause-circle-outline">
        {PAUSE_REASONS[pauseReason]}
      </Notice>
    );
  }
  return (
    <Notice icon="calendar-blank-outline">
      <Emphasis
        variant="label"
        weight="regular"
        text={`Next buy on *${formatWeekday(nextRunAt)}* at ${formatTime(nextRunAt)}`}
      />
    </Notice>
  );
}

function Shortfall({plan: {pair, fiatAmount}}) {
  const print = usePrint();
  const {guard} = useAccountGate();
  const {currency} = splitPair(pair);
  const cash = useSelector(state => selectAvailable(state, currency));
  if (cash === undefined || Decimal(cash).gte(fiatAmount)) return null;
  return (
    <Notice
      tone="warning"
      action={{
        label: 'Deposit',
        onPress: guard(() => goTo('Deposit', {asset: currency})),
      }}>
      {`You have ${print.amount(cash, currency)} available, which is too little for the next buy.`}
    </Notice>
  );
}

export function Overview({plan}) {
  const print = usePrint();
  const {asset, currency} = splitPair(plan.pair);
  return (
    <Stack gap={space.s}>
      <ListRow
        left={<PlanIcon asset={asset} />}
        title={`${print.amount(plan.fiatAmount, currency)} of ${assetOf(asset).name}`}
        detail={`${describeSchedule(plan)}, from your cash`}
        right={<StatusLabel outcome={PLAN_STATUSES[plan.status]} />}
      />
      {plan.runs > 0 && <Worth plan={plan} />}
      <NextBuy plan={plan} />
      <Shortfall plan={plan} />
    </Stack>
  );
}
