import {CRYPTO_SYMBOLS} from './assets.js';
import {withSign} from './format.js';
import {NUMBER_STYLES, numberStyle} from './numberStyle.js';

const UNIT = String.raw`(?= (?:${CRYPTO_SYMBOLS.join('|')})\b)`;

function patternsOf({group, point, isSignLast, gap}) {
  const number = String.raw`(\d+(?:[${group}]\d{3})*)(?:[${point}](\d+))?`;
  const cash = isSignLast ? `${number}${gap}[€£]` : `[€£]${gap}${number}`;
  return {
    cash: new RegExp(cash, 'g'),
    coins: new RegExp(number + UNIT, 'g'),
    any: new RegExp(`${cash}|${number}(?:${UNIT}|(?=%))`, 'g'),
  };
}

const PATTERNS = new Map(
  Object.values(NUMBER_STYLES).map(style => [style, patternsOf(style)]),
);

/** `cash` and `coins` find amounts in the style in force, and capture their whole part and fraction. */
export const figurePatterns = () => PATTERNS.get(numberStyle());

/** A sentence of the server's, with its sums, prices and percentages in the style in force. */
export function restyle(text) {
  const {group, point} = numberStyle();
  const respell = digits =>
    digits.replace(/[,.]/g, mark => (mark === ',' ? group : point));
  return text.replace(PATTERNS.get(NUMBER_STYLES.plain).any, figure =>
    /^\d/.test(figure)
      ? respell(figure)
      : withSign(respell(figure.slice(1)), figure[0]),
  );
}
