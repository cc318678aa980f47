import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

// Bound into the encryption, so that a photo moved to another row fails to open.
const placeOf = ({userId, id}, name) => Buffer.from(`${userId}/${id}/${name}`);

/** A submission's photos, encrypted in the database with a 32-byte key. */
export function createPhotoStore(key) {
  function seal(jpeg, place) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, key, iv).setAAD(place);
    return Buffer.concat([
      iv,
      cipher.update(jpeg),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  function open(sealed, place) {
    const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, IV_BYTES))
      .setAAD(place)
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
  }

  async function save(tx, submission, photos) {
    for (const [name, jpeg] of Object.entries(photos)) {
      await tx.query('INSERT INTO kyc_photos VALUES ($1, $2, $3, $4)', [
        submission.userId,
        submission.id,
        name,
        seal(jpeg, placeOf(submission, name)),
      ]);
    }
  }

  async function load(db, submission) {
    const rows = await db.query(
      'SELECT name, sealed_jpeg AS sealed FROM kyc_photos WHERE user_id = $1 AND submission_id = $2',
      [submission.userId, submission.id],
    );
    return Object.fromEntries(
      rows.map(({name, sealed}) => [
        name,
        open(sealed, placeOf(submission, name)),
      ]),
    );
  }

  return {save, load};
}
