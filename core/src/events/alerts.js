import {MOVE_WINDOWS, describeAlert} from '../alerts.js';
import {assetOf, splitPair} from '../assets.js';
import {formatNumber, formatPrice} from '../format.js';

const nameOf = ({pair}) => assetOf(splitPair(pair).asset).name;

const reachedBy = ({pair, triggeredPrice}) =>
  formatPrice(triggeredPrice, splitPair(pair).currency, {exact: true});

export const ALERT_WORDS = {
  'alert.fired': alert => ({
    title: describeAlert(alert),
    body: `${nameOf(alert)} reached ${reachedBy(alert)}.`,
  }),

  'alert.moved'({changePct, ...alert}) {
    const [direction, verb] =
      changePct > 0 ? ['above', 'rose'] : ['below', 'fell'];
    const change = formatNumber(Math.abs(changePct), 2);
    return {
      title: describeAlert({...alert, direction}),
      body: `${nameOf(alert)} ${verb} ${change}% in ${MOVE_WINDOWS[alert.within].name}, to ${reachedBy(alert)}.`,
    };
  },
};

/** One letter for the events of alerts that fired together. */
export function alertsLetter(events) {
  const names = [...new Set(events.map(({facts}) => nameOf(facts)))];
  const assets = names.join(', ').replace(/, (?=[^,]+$)/, ' and ');
  const paragraphs = events.map(({kind, facts}) => {
    const {title, body} = ALERT_WORDS[kind](facts);
    return `${title}\n${body}`;
  });
  return {
    subject: `Price ${events.length > 1 ? 'alerts' : 'alert'}: ${assets}`,
    text: paragraphs.join('\n\n'),
    isOptional: true,
  };
}
