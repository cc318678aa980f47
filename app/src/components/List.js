import {FlashList} from '@shopify/flash-list';

const STAY_PUT = {disabled: true};
// The list measures after each batch of its first rows, and draws two at a time by default.
const HALF_A_SCREEN_AT_A_TIME = {initialDrawBatchSize: 7};

/** A long list. It does not scroll after rows that arrive or trade places. */
export const List = props => (
  <FlashList
    maintainVisibleContentPosition={STAY_PUT}
    overrideProps={HALF_A_SCREEN_AT_A_TIME}
    {...props}
  />
);
