import {randomInt} from 'node:crypto';
import {parseAddress} from '@exchange/core/addresses';
import {CRYPTO_SYMBOLS, assetOf} from '@exchange/core/assets';
import {lockUser} from '../accounts/users.js';
import {ApiError} from '../platform/errors.js';

const ASSIGNED = 'user_id, asset, address, memo';

// Nine random digits fit an XRP tag, and a typo will hardly ever hit a customer.
const newMemo = () => String(randomInt(100_000_000, 1_000_000_000));

/** Hands out deposit addresses that staff made offline. */
export function createAddressPool({db}) {
  let makeAddress;

  /** In the order of their names, so that two changes to several assets cannot deadlock. */
  const recount = (tx, assets, {loaded = 0, available}) =>
    tx.query(
      `INSERT INTO pool_counts (asset, loaded, available)
       SELECT asset, $2, $3 FROM unnest($1::text[]) AS asset ORDER BY asset
       ON CONFLICT (asset) DO UPDATE
         SET loaded = pool_counts.loaded + $2, available = pool_counts.available + $3`,
      [assets, loaded, available],
    );

  async function add(tx, asset, addresses) {
    const added = await tx.query(
      `INSERT INTO pool_addresses AS pool (address, assets)
       SELECT address, ARRAY[$1::text] FROM unnest($2::text[]) AS address
       ON CONFLICT (address) DO UPDATE SET assets = pool.assets || $1::text
         WHERE NOT $1::text = ANY(pool.assets)
       RETURNING user_id`,
      [asset, [...new Set(addresses)]],
    );
    await recount(tx, [asset], {
      loaded: added.length,
      available: added.filter(({userId}) => !userId).length,
    });
    return {added: added.length, alreadyKnown: addresses.length - added.length};
  }

  /** Adds all of the addresses or, if one is not valid, none. */
  function load(asset, texts) {
    const accounts = texts.map((text, index) => {
      const {error, account} = parseAddress(text, asset);
      if (!error) return account;
      const message = `Address ${index + 1}: ${error}`;
      throw new ApiError(422, 'invalid_address', message, 'addresses');
    });
    return db.transaction(tx => add(tx, asset, accounts));
  }

  const newestShared = (tx, asset) =>
    tx.one(
      `SELECT address FROM pool_addresses
       WHERE user_id IS NULL AND $1 = ANY(assets) ORDER BY position DESC LIMIT 1`,
      [asset],
    );

  async function claim(tx, asset, userId) {
    const claimed = await tx.one(
      `UPDATE pool_addresses SET user_id = $2 WHERE address = (
         SELECT address FROM pool_addresses WHERE user_id IS NULL AND $1 = ANY(assets)
         ORDER BY position LIMIT 1 FOR UPDATE SKIP LOCKED)
       RETURNING address, assets`,
      [asset, userId],
    );
    if (claimed) await recount(tx, claimed.assets, {available: -1});
    return claimed;
  }

  const ownedOrClaimed = async (tx, asset, userId) =>
    (await tx.one(
      `SELECT address FROM pool_addresses
       WHERE user_id = $2 AND $1 = ANY(assets) ORDER BY position LIMIT 1`,
      [asset, userId],
    )) ?? claim(tx, asset, userId);

  async function takeAddress(tx, asset, userId) {
    const take = assetOf(asset).needsMemo ? newestShared : ownedOrClaimed;
    const taken = await take(tx, asset, userId);
    if (taken) return taken.address;
    if (!makeAddress) {
      const message = `${asset} deposits are unavailable at the moment. Please try again later.`;
      throw new ApiError(422, 'deposits_unavailable', message);
    }
    await add(tx, asset, [makeAddress(asset)]);
    return (await take(tx, asset, userId)).address;
  }

  const assigned = (source, userId, asset) =>
    source.one(
      `SELECT ${ASSIGNED} FROM deposit_addresses WHERE user_id = $1 AND asset = $2`,
      [userId, asset],
    );

  async function assign(tx, userId, asset) {
    await lockUser(tx, userId);
    let row = await assigned(tx, userId, asset);
    // Goes round again only if the memo was taken.
    while (!row) {
      row = await tx.one(
        `INSERT INTO deposit_addresses (user_id, asset, address, memo) VALUES ($1, $2, $3, $4)
         ON CONFLICT (asset, memo) DO NOTHING RETURNING ${ASSIGNED}`,
        [
          userId,
          asset,
          await takeAddress(tx, asset, userId),
          assetOf(asset).needsMemo ? newMemo() : null,
        ],
      );
    }
    return row;
  }

  const addressFor = async (userId, asset) =>
    (await assigned(db, userId, asset)) ??
    db.transaction(tx => assign(tx, userId, asset));

  const find = (source, address) =>
    source.one(
      'SELECT assets, user_id FROM pool_addresses WHERE address = $1',
      [address],
    );

  const counts = () =>
    db.query(
      `SELECT asset, coalesce(loaded, 0) AS loaded, coalesce(available, 0) AS available
       FROM unnest($1::text[]) AS asset LEFT JOIN pool_counts USING (asset) ORDER BY asset`,
      [CRYPTO_SYMBOLS],
    );

  /** For a stand-in of the chains: `make(asset)` gives an address when none is left. */
  function refillWith(make) {
    makeAddress = make;
  }

  return {load, addressFor, find, counts, refillWith};
}
