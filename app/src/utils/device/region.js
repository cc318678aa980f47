// The device is asked only how it spells two samples. Amounts never go through Intl.
import {numberStyleLike} from '@exchange/core/numberStyle';
import {dateStyleLike} from '../dates';

export const deviceNumberStyle = () =>
  numberStyleLike(
    // eslint-disable-next-line no-restricted-properties
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency: 'EUR',
    }).format(1234567.5),
  );

export const deviceDateStyle = () =>
  dateStyleLike(new Intl.DateTimeFormat().format(new Date(2033, 10, 22)));
