import {apiClient} from './apiClient.js';

const year = new Date().getUTCFullYear() + 1;
const lastOfFebruary = new Date(Date.UTC(year, 2, 0)).getUTCDate();

/** Next year's 31sts at 09:00 in London, where the clocks go forward before the third. */
export const MONTH_ENDS = {
  before: `${year}-01-20T12:00:00.000Z`,
  days: ['31 Jan', `${lastOfFebruary} Feb`, '31 Mar'],
  moments: [
    `${year}-01-31T09:00:00.000Z`,
    `${year}-02-${lastOfFebruary}T09:00:00.000Z`,
    `${year}-03-31T08:00:00.000Z`,
  ],
};

/** Moves the sandbox's clock for good, and signs the account in again, since its tokens expire. */
export async function travel(server, account, to) {
  await server.api.post('/sandbox/clock', {to});
  const {user, password} = account;
  const tokens = await server.api.post('/auth/login', {
    email: user.email,
    password,
  });
  return {
    ...account,
    ...tokens,
    api: apiClient(server.url, tokens.accessToken),
  };
}
