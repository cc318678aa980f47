import {formatPrice} from '@exchange/core/format';
import {Text} from '../../../components';

export const MarketPrice = ({form: {market, currency}}) => (
  <Text variant="small" color="muted" align="right">
    {market ? `Market ${formatPrice(market, currency)}` : 'Waiting for a price'}
  </Text>
);
