import {formatTime} from '../utils/dates';
import {outcomeOf} from '../utils/outcomes';
import {Receipt} from './Receipt';
import {ValueRow} from './rows';

/**
 * The figures of an order, a deposit or a withdrawal. One that came to nothing
 * shows no `charges` or `total`, and says where the money is instead.
 */
export function EntryReceipt({kind, item, charges, total, children}) {
  const {instead, isPayable} = outcomeOf(kind, item);
  const {label, value, asset} = instead ?? total;
  return (
    <Receipt label={label} total={value} asset={asset}>
      {isPayable && item.payment && (
        <ValueRow
          label="Pay by"
          value={formatTime(item.payment.expiresAt)}
          color="warning"
        />
      )}
      {children}
      {!instead && charges}
    </Receipt>
  );
}
