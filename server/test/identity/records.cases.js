import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {describe, test} from 'node:test';
import {createPhotoStore} from '../../src/identity/photos.js';
import {call, remove, server, signUp} from '../accounts/support.js';
import {blankPhoto, formOf} from './forms.js';

/** A new account, with a submission that staff have given this status. */
async function applicant(status) {
  const as = await signUp();
  const photo = await blankPhoto(64, 64);
  const {id} = await call('POST /kyc', {
    as,
    body: formOf({document: photo, selfie: photo}),
  });
  await server.ops.post(`/ops/kyc/${id}/decision`, {status, reason: 'Blank'});
  return {...as, submission: {id, userId: as.user.id}};
}

const storedPhotos = async ({userId}) =>
  (
    await server.parts.db.query(
      'SELECT sealed_jpeg FROM kyc_photos WHERE user_id = $1',
      [userId],
    )
  ).map(({sealedJpeg}) => Buffer.from(sealedJpeg));

export function describeIdentityRecords() {
  describe('an identity photo', () => {
    const selfieOf = ({id}) => server.ops.get(`/ops/kyc/${id}/photos/selfie`);

    test('is stored encrypted, differently each time', async () => {
      const {submission} = await applicant('rejected');
      const jpeg = await selfieOf(submission);
      const [first, second] = await storedPhotos(submission);
      assert.notDeepEqual(first, second);
      for (let at = 0; at + 16 <= jpeg.length; at += 16)
        assert.ok(
          !Buffer.concat([first, second]).includes(jpeg.subarray(at, at + 16)),
        );
    });

    test('counts as reviewed once staff verify it, until they reject it', async () => {
      const {submission} = await applicant('verified');
      const path = `/ops/kyc/${submission.id}`;
      assert.equal((await server.ops.get(path)).identityReviewed, true);
      const rejected = await server.ops.post(`${path}/decision`, {
        status: 'rejected',
        reason: 'Forged',
      });
      assert.equal(rejected.identityReviewed, false);
    });

    test('opens only with its key, in its place and unaltered', async () => {
      const {db, secrets} = server.parts;
      const {submission} = await applicant('rejected');
      const load = (key = secrets.key('identity photos')) =>
        createPhotoStore([key]).load(db, submission);
      const storeAs = (name, sealed) =>
        db.query(
          'UPDATE kyc_photos SET sealed_jpeg = $3 WHERE user_id = $1 AND name = $2',
          [submission.userId, name, sealed],
        );
      const refusal = /unable to authenticate/;
      await assert.rejects(load(randomBytes(32)), refusal);

      const {sealedJpeg} = await db.one(
        `SELECT sealed_jpeg FROM kyc_photos WHERE user_id = $1 AND name = 'selfie'`,
        [submission.userId],
      );
      await storeAs('selfie', sealedJpeg.with(20, sealedJpeg[20] ^ 1));
      await assert.rejects(load(), refusal);
      await storeAs('selfie', sealedJpeg);
      assert.deepEqual((await load()).selfie, await selfieOf(submission));
      await storeAs('document', sealedJpeg);
      await assert.rejects(load(), refusal);
    });
  });

  describe('a deleted account’s identity records', () => {
    /** How many submissions and photos remain once the account has been gone this long. */
    async function keptAfter(interval, {submission}) {
      const {db} = server.parts;
      await db.query(
        `UPDATE users SET deleted_at = now() - $2::interval WHERE id = $1 AND deleted_at IS NOT NULL`,
        [submission.userId, interval],
      );
      await db.query(`UPDATE tasks SET due_at = 'epoch' WHERE key = $1`, [
        submission.userId,
      ]);
      await server.parts.queue.runDue();
      const submissions = await db.query(
        'SELECT id FROM kyc_submissions WHERE user_id = $1',
        [submission.userId],
      );
      return [submissions.length, (await storedPhotos(submission)).length];
    }

    for (const [status, within, beyond] of [
      ['rejected', '29 days', '31 days'],
      ['verified', '5 years -2 days', '5 years 2 days'],
    ]) {
      test(`of a ${status} user are erased by ${beyond}, and no one else’s`, async () => {
        const [leaver, stayer] = [
          await applicant(status),
          await applicant(status),
        ];
        await remove(leaver);
        assert.deepEqual(await keptAfter(within, leaver), [1, 2]);
        assert.deepEqual(await keptAfter(beyond, leaver), [0, 0]);
        assert.deepEqual(await keptAfter(beyond, stayer), [1, 2]);
      });
    }

    test('of a user who held funds are kept although staff later rejected them', async () => {
      const leaver = await applicant('rejected');
      await server.parts.db.query(
        `INSERT INTO balances (user_id, asset, available, LOCKED, version, updated_at)
         VALUES ($1, 'EUR', 0, 0, 2, now())`,
        [leaver.user.id],
      );
      await remove(leaver);
      assert.deepEqual(await keptAfter('4 years', leaver), [1, 2]);
    });
  });
}
