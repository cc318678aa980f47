import {screen} from '@testing-library/react-native';
import {openSignedIn} from '../support';
import {tap} from '../support/screen';
import {typeAmount} from '../support/trading';

export const outcome = name => screen.findByRole('heading', {name});
export const sees = async text =>
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
export const confirmAmount = () =>
  screen.getByRole('button', {name: 'Confirm amount'});

export async function start(side, balances, amount) {
  const account = await openSignedIn({balances});
  await tap(side);
  if (amount) await typeAmount(amount);
  return account;
}

const runningClock = performance.now;

/** Sets the countdown's clock by hand; the browser test waits a quote out. */
export function stopCountdownClock(aheadMs = 0) {
  const moment = performance.now() + aheadMs;
  performance.now = () => moment;
}

afterEach(() => {
  performance.now = runningClock;
});
