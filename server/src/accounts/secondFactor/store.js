import {HOUR_MS} from '@exchange/core/durations';
import {prune} from '../../platform/database/prune.js';
import {seal, unseal} from '../../platform/sealing.js';

export const SET_UP_WITHIN_MS = HOUR_MS;
const RESEALED_AT_ONCE = 200;

const COLUMNS = `user_id, sealed, generation, begun_by, begun_at, confirmed_at, last_step,
  used_recovery_codes, last_request, last_used_at`;

/** A factor is its row, with the `secret` and the `seed` that the row keeps sealed. */
export function createFactorStore({db, clock, secrets}) {
  const keys = secrets.keyHistory('second factors');
  const newest = keys.length - 1;
  const now = () => new Date(clock.now());

  const sealedOf = ({userId, secret, seed}) =>
    seal(keys[newest], userId, JSON.stringify({secret, seed}));
  const opened = row =>
    row && {
      ...row,
      ...JSON.parse(unseal(keys[row.generation], row.userId, row.sealed)),
    };

  const find = async (source, userId, lock = '') =>
    opened(
      await source.one(
        `SELECT ${COLUMNS} FROM second_factors WHERE user_id = $1 ${lock}`,
        [userId],
      ),
    );

  const begin = (tx, factor, sessionId) =>
    tx.query(
      `INSERT INTO second_factors (user_id, sealed, generation, begun_by, begun_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (user_id) DO UPDATE SET sealed = $2, generation = $3, begun_by = $4, begun_at = $5`,
      [factor.userId, sealedOf(factor), newest, sessionId, now()],
    );

  const save = (tx, factor) =>
    tx.query(
      `UPDATE second_factors SET sealed = $2, generation = $3, confirmed_at = $4, last_step = $5,
         used_recovery_codes = $6::integer[], last_request = $7, last_used_at = $8
       WHERE user_id = $1`,
      [
        factor.userId,
        sealedOf(factor),
        newest,
        factor.confirmedAt,
        factor.lastStep,
        factor.usedRecoveryCodes,
        factor.lastRequest,
        factor.lastUsedAt,
      ],
    );

  const resealSome = () =>
    db.background.transaction(async tx => {
      const rows = await tx.query(
        `SELECT ${COLUMNS} FROM second_factors WHERE generation < $1 LIMIT $2 FOR UPDATE SKIP LOCKED`,
        [newest, RESEALED_AT_ONCE],
      );
      for (const row of rows) await save(tx, opened(row));
      return rows.length;
    });

  return {
    find,
    lock: (tx, userId) => find(tx, userId, 'FOR UPDATE'),
    begin,
    save,
    remove: (tx, userId) =>
      tx.query('DELETE FROM second_factors WHERE user_id = $1', [userId]),

    /** After EXCHANGE_SECRET has changed, leaves nothing that the old one opens. */
    async reseal() {
      while ((await resealSome()) === RESEALED_AT_ONCE);
    },

    prune: () =>
      prune(db, 'second_factors', 'confirmed_at IS NULL AND begun_at < $1', [
        new Date(clock.now() - SET_UP_WITHIN_MS),
      ]),
  };
}
