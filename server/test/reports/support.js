import {parse} from 'csv-parse/sync';
import {server} from '../portfolio/support.js';

export const rowsOf = async ({api}, path) =>
  parse(await api.get(path), {columns: true});

export const fetchAs = ({accessToken}, path, options) =>
  fetch(server.url + path, {
    headers: {authorization: `Bearer ${accessToken}`},
    ...options,
  });

export const bytesOf = async (account, path) =>
  Buffer.from(await (await fetchAs(account, path)).arrayBuffer());

export const nextYear = () =>
  new Date(server.parts.clock.now()).getUTCFullYear() + 1;

export async function convert({api}, request) {
  const {token} = await api.post('/quotes', request);
  return api.post('/orders', {quoteToken: token});
}
