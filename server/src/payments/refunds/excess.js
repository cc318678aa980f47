import {planRefund} from './plans.js';

const KIND = 'refund excess';
const ASK_AGAIN_AFTER_MS = 15_000;

/** Sends card money that arrived past the cap back to its card. It waits in suspense meanwhile. */
export function createExcessRefunds({
  clock,
  queue,
  notifications,
  refunds,
  suspense,
}) {
  queue.handle(KIND, async ({key: itemId}) => {
    const {status} = await refunds.drive(itemId);
    if (status === 'pending')
      return {againAtMs: clock.now() + ASK_AGAIN_AFTER_MS};
    await suspense.endRefund(itemId, {isSent: status === 'sent'});
    return undefined;
  });

  return async function refundExcess(tx, payment, item) {
    await planRefund(tx, {
      causeId: item.id,
      paymentId: payment.id,
      amount: item.amount,
    });
    await refunds.start(tx, item);
    await queue.add(tx, KIND, {key: item.id});
    await notifications.notify(tx, payment.userId, {
      kind: `${payment.purpose}.refunded`,
      subjectId: payment.id,
      facts: {asset: item.asset, amount: item.amount},
    });
  };
}
