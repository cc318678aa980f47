import {fundsSetAside} from '@exchange/core/targets';
import {useState} from 'react';
import {Button, Divided, Section, Text} from '..';
import {usePrint} from '../../hooks/usePrint';
import {useOpenOrders, usePlans} from '../../store/upcoming';
import {describeSetAside} from '../../utils/holds';
import {CancelOrder} from './CancelOrder';
import {OpenOrderRow} from './OpenOrderRow';
import {PlanRow} from './PlanRow';

const SHOWN_AT_FIRST = 5;

/** The open orders and repeating buys of one asset, or all; nothing if there are none. */
export function Upcoming({asset, style}) {
  const print = usePrint();
  const orders = useOpenOrders(asset);
  const plans = usePlans(asset);
  const [showsAll, setShowsAll] = useState(false);
  // Kept here, since an order that fills meanwhile takes its row away.
  const [cancelling, setCancelling] = useState(null);
  const rows = [
    ...orders.map(order => (
      <OpenOrderRow
        key={order.id}
        order={order}
        onCancel={() => setCancelling(order)}
      />
    )),
    ...plans.map(plan => <PlanRow key={plan.id} plan={plan} />),
  ];
  const isCut = !showsAll && rows.length > SHOWN_AT_FIRST + 1;

  return (
    <>
      {rows.length > 0 && (
        <Section
          title="Upcoming"
          aside={
            orders.length > 0 && (
              <Text variant="small" color="muted" style={{flexShrink: 1}}>
                {describeSetAside(orders.map(fundsSetAside), print)}
              </Text>
            )
          }
          style={style}>
          <Divided>{isCut ? rows.slice(0, SHOWN_AT_FIRST) : rows}</Divided>
          {isCut && (
            <Button
              kind="text"
              label={`Show all ${rows.length}`}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Section>
      )}
      {cancelling && (
        <CancelOrder order={cancelling} onClose={() => setCancelling(null)} />
      )}
    </>
  );
}
