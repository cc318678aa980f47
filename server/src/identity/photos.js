import {HOUR_MS} from '@exchange/core/durations';
import {seal, unseal} from '../platform/sealing.js';

const RESEAL = 'reseal identity photos';

const placeOf = ({userId, id}, name) => `${userId}/${id}/${name}`;

/** A submission's photos, encrypted in the database with the last of `keys`. */
export function createPhotoStore(keys) {
  const generation = keys.length - 1;

  async function save(tx, submission, photos) {
    for (const [name, jpeg] of Object.entries(photos)) {
      await tx.query(
        `INSERT INTO kyc_photos (user_id, submission_id, name, sealed_jpeg, generation)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id, submission_id, name) DO UPDATE SET sealed_jpeg = $4, generation = $5`,
        [
          submission.userId,
          submission.id,
          name,
          seal(keys[generation], placeOf(submission, name), jpeg),
          generation,
        ],
      );
    }
  }

  async function load(db, submission) {
    const rows = await db.query(
      'SELECT name, sealed_jpeg, generation FROM kyc_photos WHERE user_id = $1 AND submission_id = $2',
      [submission.userId, submission.id],
    );
    return Object.fromEntries(
      rows.map(row => [
        row.name,
        unseal(
          keys[row.generation],
          placeOf(submission, row.name),
          row.sealedJpeg,
        ),
      ]),
    );
  }

  return {generation, save, load};
}

/** After a change of secret, moves the photos to the new key, so that the old one opens none. */
export function resealPhotos({db, clock, jobs, queue, photoStore}) {
  queue.handle(RESEAL, async ({key: id, payload: {userId}}, background) => {
    const photos = await photoStore.load(background, {userId, id});
    await background.transaction(tx =>
      photoStore.save(tx, {userId, id}, photos),
    );
  });
  jobs.every('find photos under old keys', HOUR_MS, () =>
    queue.addFrom(
      db.background,
      RESEAL,
      `SELECT submission_id AS key, jsonb_build_object('userId', user_id) AS payload, $2::timestamptz AS due_at
       FROM kyc_photos WHERE generation < $1 GROUP BY user_id, submission_id`,
      [photoStore.generation, new Date(clock.now())],
    ),
  );
}
