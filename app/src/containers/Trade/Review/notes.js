import {Notice} from '../../../components';
import {Emphasis} from '../../../components/Emphasis';
import {describePromise} from '../../../utils/targets';

export const PromiseNote = ({order}) => (
  <Notice icon="lock-outline">
    <Emphasis variant="label" weight="regular" text={describePromise(order)} />
  </Notice>
);

const STOPS = {
  sell: {
    name: 'below',
    words: 'A stop sells at the next price, which can be lower.',
  },
  buy: {
    name: 'above',
    words: 'It buys at the next price, which can be higher.',
  },
};

/** For an order that follows the market, and so can fill at a worse price than its own. */
export function StopWarning({order}) {
  const {name, words} = STOPS[order.side];
  return name in order ? <Notice tone="warning">{words}</Notice> : null;
}
