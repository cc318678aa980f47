import {describeAlert} from '../alerts.js';
import {assetOf, splitPair} from '../assets.js';
import {formatPrice} from '../format.js';

export const ALERT_WORDS = {
  'alert.fired'(alert) {
    const {asset, currency} = splitPair(alert.pair);
    const reached = formatPrice(alert.triggeredPrice, currency, {exact: true});
    return {
      title: describeAlert(alert),
      body: `${assetOf(asset).name} reached ${reached}.`,
    };
  },
};
