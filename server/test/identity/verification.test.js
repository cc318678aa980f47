import assert from 'node:assert/strict';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import sharp from 'sharp';
import {apiClient} from '../../../testing/apiClient.js';
import {launchServer} from '../../../testing/launchServer.js';
import {blankPhoto, passport, selfie, submit} from './forms.js';

const skip =
  process.env.TEST_DATABASE_URL &&
  'The face model runs with the embedded database only';

describe('verification', {skip, timeout: 240_000}, () => {
  let server;
  let folder;
  before(async () => {
    folder = await mkdtemp(join(tmpdir(), 'exchange-identity-'));
    server = await launchServer({DATA_DIR: folder});
  });
  after(async () => {
    await server.stop();
    await rm(folder, {recursive: true});
  });

  const newcomer = () => server.createUser({kycStatus: 'none'});

  async function verdictFor({accessToken}) {
    while (true) {
      const submission = await apiClient(server.url, accessToken).get('/kyc');
      if (submission.status !== 'pending' || submission.inReview)
        return submission;
      await setTimeout(100);
    }
  }

  async function verify(changes) {
    const account = await newcomer();
    const {status, body} = await submit(server, account, changes);
    assert.deepEqual([status, body.status], [202, 'pending']);
    return {account, ...(await verdictFor(account))};
  }

  test('matching photos verify one account, and the same document waits for staff on another', async () => {
    const document = await passport(server);
    const {account, status, dob} = await verify({
      document,
      legalName: ' müller,  ANNA ',
      dob: '1.1.2000',
    });
    assert.deepEqual([status, dob], ['verified', '2000-01-01']);
    assert.equal((await account.api.get('/me')).kycStatus, 'verified');
    assert.equal(
      (await account.api.get('/notifications')).items[0].title,
      'Identity verified',
    );
    assert.equal(
      (await submit(server, account)).body.error.code,
      'already_verified',
    );

    const second = await verify({document});
    assert.equal(second.status, 'pending');
    assert.equal(second.note, undefined);
    assert.match(
      (await server.ops.get(`/ops/kyc/${second.id}`)).note,
      new RegExp(account.user.id),
    );
  });

  test('after a rejection by staff, neither that user nor that document passes without them', async () => {
    const document = await passport(server);
    const {account, id} = await verify({document});
    await server.ops.post(`/ops/kyc/${id}/decision`, {
      status: 'rejected',
      reason: 'The document is forged',
    });

    await submit(server, account);
    for (const retry of [await verdictFor(account), await verify({document})]) {
      const {status, note} = await server.ops.get(`/ops/kyc/${retry.id}`);
      assert.deepEqual(
        [status, note],
        ['pending', `Staff rejected submission ${id}`],
      );
    }
  });

  const rejections = [
    [
      'another person’s face',
      async () => ({selfie: await selfie(server, 'stranger')}),
      /face .* does not match/,
    ],
    ['another name', () => ({legalName: 'Tom Baker'}), /name .* differs/],
    [
      'an expired document',
      async () => ({document: await passport(server, {expiry: '2020-01-01'})}),
      /expired/,
    ],
    [
      'a minor who types an adult’s birth date',
      async () => ({document: await passport(server, {dob: '2020-01-01'})}),
      /date of birth/,
    ],
    [
      'a photo of no document',
      async () => ({document: await selfie(server, 'match')}),
      /could not read/,
    ],
    [
      'the document as the selfie',
      async () => ({selfie: await passport(server)}),
      /shows a document/,
    ],
  ];
  for (const [name, changes, reason] of rejections) {
    test(`${name} is rejected with the reason`, async () => {
      const {account, status} = await verify(await changes());
      assert.equal(status, 'rejected');
      assert.match((await account.api.get('/me')).kycRejectReason, reason);
    });
  }

  test('the portrait and the zone may be on different sides, and on their side', async () => {
    const page = await passport(server);
    const part = (top, height) =>
      sharp(page)
        .extract({left: 0, top, width: 1600, height})
        .rotate(90)
        .toBuffer();
    const {status} = await verify({
      document: await part(0, 830),
      documentBack: await part(700, 400),
    });
    assert.equal(status, 'verified');
  });

  test('staff see an unclear submission’s photos, without metadata, and decide it', async () => {
    const tagged = await sharp(await selfie(server, 'unclear'))
      .rotate(270)
      .withMetadata({orientation: 6})
      .withExifMerge({IFD0: {Artist: 'Anna'}})
      .toBuffer();
    const {account, id, status} = await verify({selfie: tagged});
    assert.equal(status, 'pending');
    const {items} = await server.ops.get('/ops/kyc');
    assert.match(items.find(item => item.id === id).note, /somewhat alike/);

    const photo = `/ops/kyc/${id}/photos/selfie`;
    await assert.rejects(account.api.get(photo));
    const {exif, width, height} = await sharp(
      await server.ops.get(photo),
    ).metadata();
    assert.equal(exif, undefined);
    assert.ok(height > width);

    const decide = decision =>
      server.ops.post(`/ops/kyc/${id}/decision`, decision);
    await assert.rejects(decide({status: 'rejected', reason: ' '}), /reason/);
    await decide({status: 'verified'});
    await decide({status: 'verified'});
    assert.equal((await account.api.get('/me')).kycStatus, 'verified');
    assert.equal((await account.api.get('/notifications')).items.length, 1);
  });

  test('bad input is refused by field, and uses up no submission', async () => {
    const account = await newcomer();
    const jpeg = await selfie(server, 'match');
    const vast = await blankPhoto(8000, 7000);
    const refusals = [
      ['dob', `${new Date().getFullYear() - 17}-01-01`, /at least 18/],
      ['dob', '31/02/1990', /real date/],
      ['city', ' ', /town or city/],
      ['selfie', Buffer.alloc(0), /Add a selfie/],
      ['document', Buffer.from('%PDF-1.7'), /not a photo/],
      [
        'document',
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
        /not a photo/,
      ],
      ['selfie', jpeg.subarray(0, 100), /not a photo/],
      ['selfie', Buffer.concat([jpeg], 11 * 2 ** 20), /over 10 MB/],
      ['documentBack', vast, /over 50 megapixels/],
    ];
    for (const [field, value, message] of refusals) {
      const {status, body} = await submit(server, account, {[field]: value});
      assert.deepEqual([status, body.error.field], [400, field]);
      assert.match(body.error.message, message);
    }
    await assert.rejects(account.api.post('/kyc', {}), /multipart/);
    assert.deepEqual(await account.api.get('/kyc'), {
      status: 'none',
      submissionsLeft: 3,
    });
  });

  test('of five submissions at once three are taken, and only the last can be decided', async () => {
    const account = await newcomer();
    const document = await selfie(server, 'match');
    const replies = await Promise.all(
      Array.from({length: 5}, () => submit(server, account, {document})),
    );
    assert.deepEqual(
      replies.map(({status}) => status).sort(),
      [202, 202, 202, 429, 429],
    );
    const first = replies.find(({body}) => body.submissionsLeft === 2).body;
    await assert.rejects(
      server.ops.post(`/ops/kyc/${first.id}/decision`, {status: 'verified'}),
      /has since sent/,
    );
    await verdictFor(account);
  });

  test('a submission is still decided after the server is killed', async () => {
    const account = await newcomer();
    await submit(server, account);
    await server.kill();
    server = await launchServer({DATA_DIR: folder});
    assert.equal((await verdictFor(account)).status, 'verified');
  });
});
