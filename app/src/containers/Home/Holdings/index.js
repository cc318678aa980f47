import {returnOn} from '@exchange/core/performance';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  Button,
  ChangePill,
  Row,
  Section,
  Stack,
  Text,
} from '../../../components';
import {useValuation} from '../../../hooks/useValuation';
import {size, space, useIsWide, useTextScale} from '../../../styles';
import {totalOf} from '../../../utils/amounts';
import {goTo} from '../../../utils/navigation';
import {Allocation} from './Allocation';
import {Arranger} from './Arranger';
import {Cards} from './Cards';
import {Cash} from './Cash';
import {columnsFor} from './columns';
import {OrderChoice} from './OrderChoice';
import {Table} from './Table';
import {useHasSmallBalance} from './useHasSmallBalance';
import {useOrder} from './useOrder';

const BESIDE_A_WIDE_PAGE = size.rail + size.sideColumn + 2 * space.xl;

/** The width of the page at the usual text size, guessed until it is measured. */
function useRoom() {
  const window = useWindowDimensions();
  const margins = 2 * space.l + (useIsWide() ? BESIDE_A_WIDE_PAGE : 0);
  const [width, setWidth] = useState(null);
  return {
    room: (width ?? window.width - margins) / useTextScale(),
    // A hidden screen measures zero on the web.
    onLayout: ({nativeEvent: {layout}}) =>
      layout.width > 0 && setWidth(layout.width),
  };
}

const Sum = ({name, text}) => (
  <Text variant="label" weight="regular" color="muted">
    {name} <Text variant="label">{text}</Text>
  </Text>
);

function Totals({valuation: {coins, cash, show, showChange}, isWhole}) {
  const isPriced = coins.some(({value}) => value !== null);
  const inCoins = show(isPriced ? totalOf(coins, 'value') : null);
  if (!isWhole) return <Text color="muted">{inCoins}</Text>;
  const profit = returnOn(coins.map(({performance}) => performance));
  return (
    <Row gap={space.m}>
      <Sum name="Coins" text={inCoins} />
      <Sum name="Cash" text={show(totalOf(cash, 'value'))} />
      {profit && (
        <Row gap={0}>
          <Sum name="Return" />
          <ChangePill
            percent={Math.sign(profit.amount)}
            text={showChange(profit)}
          />
        </Row>
      )}
    </Row>
  );
}

/** The coins as cards above the cash or, where there is room, both in one table. */
export function Holdings() {
  const valuation = useValuation();
  const order = useOrder(valuation.coins);
  const [isArranging, setArranging] = useState(false);
  const hasSmallBalance = useHasSmallBalance();
  const {room, onLayout} = useRoom();
  const {coins} = order;
  const columns = useIsWide() && columnsFor(room);
  if (coins.length === 0) return <Cash valuation={valuation} />;

  const assets = coins.map(({asset}) => asset);
  function choose(by) {
    setArranging(by === 'hand');
    if (by === 'hand' && order.byHand.length === 0) order.arrange(assets);
    else order.orderBy(by);
  }

  function list() {
    if (isArranging)
      return (
        <Arranger
          assets={assets}
          onChange={order.arrange}
          onDone={() => setArranging(false)}
        />
      );
    if (columns)
      return (
        <>
          <Allocation valuation={valuation} />
          <Table {...{columns, order, valuation}} />
        </>
      );
    return (
      <>
        <Cards {...{coins, valuation, room}} />
        <Allocation valuation={valuation} hasLegend />
      </>
    );
  }

  return (
    <>
      <Section
        title="Holdings"
        aside={
          <Row>
            <Totals valuation={valuation} isWhole={Boolean(columns)} />
            {coins.length > 1 && (
              <OrderChoice value={order.by} onSelect={choose} />
            )}
          </Row>
        }>
        <Stack gap={space.s} onLayout={onLayout}>
          {list()}
        </Stack>
        {hasSmallBalance && (
          <Button
            kind="text"
            label="Convert small balances"
            onPress={() => goTo('SmallBalances')}
          />
        )}
      </Section>
      {!columns && <Cash valuation={valuation} />}
    </>
  );
}
