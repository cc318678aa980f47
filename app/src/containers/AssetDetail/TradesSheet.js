import {Button, Divided, ListRow, Sheet} from '../../components';
import {usePrint} from '../../hooks/usePrint';
import {formatDateTime} from '../../utils/dates';
import {goTo} from '../../utils/navigation';
import {SideBadge} from './PriceChart/SideBadge';
import {countOf, describeTrades} from './PriceChart/words';

const MOST_LISTED = 30;

export const openOrderOf = ({id}) =>
  goTo('HistoryDetail', {kind: 'orders', id});

/** The trades that share a marker, newest first. */
export function TradesSheet({trades, asset, onClose}) {
  const print = usePrint();
  const leaveTo = open => () => {
    onClose();
    open();
  };
  return (
    <Sheet
      visible
      title={countOf(trades)}
      onClose={onClose}
      footer={
        trades.length > MOST_LISTED && (
          <Button
            kind="tinted"
            label="See all in History"
            onPress={leaveTo(() => goTo('History', {tab: 'orders', asset}))}
          />
        )
      }>
      <Divided>
        {trades
          .slice(-MOST_LISTED)
          .reverse()
          .map(trade => {
            const title = describeTrades([trade], asset, print);
            const detail = formatDateTime(trade.time);
            return (
              <ListRow
                key={trade.id}
                chevron
                left={<SideBadge side={trade.side} />}
                label={`${title}, ${detail}`}
                onPress={leaveTo(() => openOrderOf(trade))}
                {...{title, detail}}
              />
            );
          })}
      </Divided>
    </Sheet>
  );
}
