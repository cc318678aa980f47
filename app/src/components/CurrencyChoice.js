import {CURRENCIES} from '@exchange/core/assets';
import {Segmented} from './Segmented';

const OPTIONS = CURRENCIES.map(value => ({value, label: value}));

export const CurrencyChoice = props => (
  <Segmented label="Currency" options={OPTIONS} {...props} />
);
