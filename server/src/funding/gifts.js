import {v7 as newId} from 'uuid';
import {transfer} from '../ledger/postings.js';
import {worthNow} from '../market/worth.js';

/** Deposits that arrive at once from an account of the house's, such as the sandbox's play money. */
export const createGifts = ({clock, ledger, market}) =>
  async function give(tx, {userId, asset, amount, from}) {
    const id = newId();
    const value = worthNow(market, {asset, amount});
    await ledger.post(tx, {
      userId,
      type: 'deposit',
      reference: id,
      legs: transfer({from, to: 'available', asset, amount, value}),
    });
    await tx.query(
      `INSERT INTO deposits (user_id, id, asset, amount, method, status, created_at, completed_at)
       VALUES ($1, $2, $3, $4, $5, 'completed', $6, $6)`,
      [userId, id, asset, amount, from, new Date(clock.now())],
    );
  };
