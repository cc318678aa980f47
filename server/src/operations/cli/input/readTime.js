import {MINUTE_MS} from '@exchange/core/durations';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const UNIX_TIME = /^(\d{10}|\d{13}|\d{16})(\.\d+)?$/;
const DATE_AND_TIME =
  /^(?<date>.+?)(?:(?:T|,? +)(?<hour>\d\d?)(?::(?<minute>\d\d)(?::(?<second>\d\d(?:\.\d+)?))?|-?(?= ?[AP]M)) *(?<half>[AP]M)? *(?<zone>Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?)?$/i;
const YEAR_LAST = /^(\d\d?)([/.-])(\d\d?)\2(?:\d{4}|\d\d)\b/;

/** 'dmy' or 'mdy' if this date can be read in only one order. */
export function dateOrderOf(text) {
  const [, first, separator, second] = YEAR_LAST.exec(text) ?? [];
  if (separator === '.' || first > 12) return 'dmy';
  if (second > 12) return 'mdy';
}

function readDate(text, dateOrder) {
  const parts = text
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .toLowerCase()
    .split(/[\s,./-]+/);
  if (parts.length !== 3) return {};
  const monthOf = part => MONTHS.indexOf(part.slice(0, 3)) + 1 || Number(part);
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return {ymd: [first, monthOf(second), third]};

  let order = dateOrderOf(text) ?? dateOrder;
  if (/^[a-z]/.test(first)) order = 'mdy';
  if (/^[a-z]/.test(second) || first === second) order = 'dmy';
  if (!order) return {isAmbiguous: YEAR_LAST.test(text)};
  const [day, month] = order === 'dmy' ? [first, second] : [second, first];
  return {
    ymd: [third.length === 2 ? `20${third}` : third, monthOf(month), day],
  };
}

function offsetMinutes(zone = '') {
  const [, sign, hours, minutes = 0] = /([+-])(\d\d):?(\d\d)?/.exec(zone) ?? [];
  return sign ? `${sign}1` * (hours * 60 + Number(minutes)) : 0;
}

/**
 * Reads a moment as feeds and spreadsheets write it, into `{value}` (ISO 8601)
 * or `{error}`. Without a zone it is UTC. `dateOrder` settles 01/02/2027.
 */
export function readTime(text, {dateOrder} = {}) {
  const unix = UNIX_TIME.exec(text);
  if (unix) {
    const timeMs = Number(text) * 10 ** (13 - unix[1].length);
    return {value: new Date(timeMs).toISOString()};
  }
  const unreadable = {
    error: `"${text}" is not a time such as 2027-01-31T09:00:00Z`,
  };
  const found = DATE_AND_TIME.exec(text)?.groups;
  if (!found) return unreadable;
  const {ymd, isAmbiguous} = readDate(found.date, dateOrder);
  if (isAmbiguous) {
    return {
      error: `"${text}" has two readings: pass --date-order dmy or --date-order mdy`,
    };
  }
  if (!ymd) return unreadable;

  const [year, month, day] = ymd.map(Number);
  const {hour = 0, minute = 0, second = 0, half, zone} = found;
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  if (!exists || hour > 23 || minute > 59 || second >= 60) return unreadable;
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute) - offsetMinutes(zone);
  const timeMs =
    date.getTime() + minutes * MINUTE_MS + Math.round(second * 1000);
  return {value: new Date(timeMs).toISOString()};
}
