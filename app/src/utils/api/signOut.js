// A sign-out is noted on the device until the server has heard of it.
import {
  TOKEN_TRANSPORT_HEADERS,
  clearSignOut,
  loadSignOut,
  saveSignOut,
} from '../storage/tokens';
import {isRefusal} from './ApiError';
import {send} from './http';

const tell = data =>
  send({
    url: '/auth/logout',
    method: 'POST',
    data,
    headers: TOKEN_TRANSPORT_HEADERS,
  }).catch(error => {
    if (!isRefusal(error) && error.status !== 401) throw error;
  });

async function deliverNoted() {
  const noted = await loadSignOut();
  if (!noted) return;
  await tell(noted);
  await clearSignOut();
}

let lastStep = Promise.resolve();

/** In a browser, a sign-out that crossed a sign-in would end the new one. */
function inTurn(step) {
  lastStep = lastStep.then(step, step);
  return lastStep;
}

/** Tells the server of a sign-out that it has missed. Throws while it cannot be told. */
export const finishSignOut = () => inTurn(deliverNoted);

export const beginSignOut = refreshToken =>
  inTurn(async () => {
    await Promise.allSettled([saveSignOut({refreshToken})]);
    await tell({refreshToken});
    await clearSignOut();
  });
