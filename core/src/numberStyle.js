// How numbers are written. The app chooses the user's style; the server never
// chooses, so whatever it prints is in the plain one.

const NO_BREAK_SPACE = '\u00a0';

const style = (group, point, {isSignLast = false, gap = ''} = {}) => ({
  group,
  point,
  isSignLast,
  gap,
});

const SIGN_LAST = {isSignLast: true, gap: NO_BREAK_SPACE};
const SIGN_APART = {gap: NO_BREAK_SPACE};

export const NUMBER_STYLES = {
  plain: style(',', '.'),
  german: style('.', ',', SIGN_LAST),
  dutch: style('.', ',', SIGN_APART),
  french: style(NO_BREAK_SPACE, ',', SIGN_LAST),
  swiss: style('’', '.', SIGN_APART),
};

let current = NUMBER_STYLES.plain;

export const numberStyle = () => current;

export function chooseNumberStyle(name) {
  current = NUMBER_STYLES[name];
}

/** The name of the style nearest to a device's spelling of €1,234,567.50. */
export function numberStyleLike(sample) {
  const [, group, point] = /4(\D?)567(\D)50/.exec(sample) ?? [];
  if (/['’]/.test(group)) return 'swiss';
  if (point !== ',') return 'plain';
  if (group !== '.') return 'french';
  return sample.endsWith('50') ? 'dutch' : 'german';
}
