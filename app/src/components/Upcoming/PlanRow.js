import {splitPair} from '@exchange/core/assets';
import {ListRow, StatusLabel, Text} from '..';
import {usePrint} from '../../hooks/usePrint';
import {formatShortDay} from '../../utils/dates';
import {goTo} from '../../utils/navigation';
import {PLAN_STATUSES, describeSchedule} from '../../utils/plans';
import {PlanIcon} from '../PlanIcon';

export function PlanRow({plan}) {
  const print = usePrint();
  const {asset, currency} = splitPair(plan.pair);
  return (
    <ListRow
      chevron
      left={<PlanIcon asset={asset} />}
      title={`${print.amount(plan.fiatAmount, currency)} of ${asset}`}
      detail={describeSchedule(plan)}
      right={
        plan.nextRunAt ? (
          <Text variant="small" weight="semibold">
            {`Next ${formatShortDay(plan.nextRunAt)}`}
          </Text>
        ) : (
          <StatusLabel outcome={PLAN_STATUSES[plan.status]} />
        )
      }
      onPress={() => goTo('Plan', {planId: plan.id})}
    />
  );
}
