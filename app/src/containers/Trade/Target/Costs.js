import {formatRate} from '@exchange/core/format';
import {TRADING_FEE_RATE} from '@exchange/core/pricing';
import {View} from 'react-native';
import {Divider, ValueRow} from '../../../components';

/** How a buy's sum divides, for where there is room to say so before the review. */
export const Costs = ({form: {priced, currency}}) => (
  <View>
    <Divider />
    <ValueRow
      unhidden
      label="Order value"
      value={priced.value}
      asset={currency}
    />
    <ValueRow
      unhidden
      label={`Trading fee (${formatRate(TRADING_FEE_RATE)})`}
      value={priced.fee}
      asset={currency}
    />
  </View>
);
