import {FlashList} from '@shopify/flash-list';

const STAY_PUT = {disabled: true};

/** A long list. It does not scroll after rows that arrive or trade places. */
export const List = props => (
  <FlashList maintainVisibleContentPosition={STAY_PUT} {...props} />
);
