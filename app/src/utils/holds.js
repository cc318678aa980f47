const PURPOSES = {
  order: {one: 'an open order', many: 'open orders'},
  withdrawal: {one: 'a withdrawal', many: 'withdrawals'},
};

/** What funds are set aside for: "2 open orders and a withdrawal". */
export const describePurposes = holds =>
  Object.entries(PURPOSES)
    .map(([purpose, {one, many}]) => {
      const count = holds.filter(({reason}) => reason === purpose).length;
      return count > 1 ? `${count} ${many}` : count === 1 && one;
    })
    .filter(Boolean)
    .join(' and ');

/** The screen that lists them, as the arguments of `goTo`. */
export const screenOfHolds = (holds, asset) => [
  'History',
  {
    tab: holds.some(({reason}) => reason === 'order')
      ? 'orders'
      : 'withdrawals',
    asset,
  },
];
