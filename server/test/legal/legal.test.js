import assert from 'node:assert/strict';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {apiClient} from '../../../testing/apiClient.js';
import {blocksOf, readDocument} from '../../src/legal/documents.js';
import {PASSWORD, newEmail} from '../accounts/support.js';
import {refuses} from '../custody/support.js';
import {createDatabase, startServer} from '../support/server.js';

let folder;
before(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'exchange-legal-'));
});
after(() => rm(folder, {recursive: true}));

async function fileOf(content) {
  const file = path.join(folder, 'terms.txt');
  await writeFile(file, content);
  return file;
}

test('a text is headings, items and paragraphs, and nothing else', () =>
  assert.deepEqual(
    blocksOf(
      '# Fees\nwe charge a\nsmall fee.\n- one\n  more\n• two\n\nAcme Ltd\n1 High St\n\n<b>#1</b> [a](javascript:b)',
    ).map(({kind, text}) => `${kind}: ${text}`),
    [
      'heading: Fees',
      'paragraph: we charge a small fee.',
      'item: one more',
      'item: two',
      'paragraph: Acme Ltd\n1 High St',
      'paragraph: <b>#1</b> [a](javascript:b)',
    ],
  ));

test('a file from Windows reads the same, and one that is not text is refused', async () => {
  const read = async content => readDocument('terms', await fileOf(content));
  for (const encoding of ['utf8', 'utf16le'])
    assert.deepEqual(await read(Buffer.from('\uFEFF€5\r\nfee\r\n', encoding)), {
      text: '€5\nfee',
      isSample: false,
    });
  for (const content of [
    ' \n',
    '%PDF-1.7',
    'PK\x03\x04\0',
    '<!DOCTYPE html>',
    Buffer.from('Gebühr', 'latin1'),
    'a'.repeat(200_001),
  ])
    await assert.rejects(read(content), /TERMS_FILE must hold plain text/);
});

test('a sign-up accepts the version in force, which can still be read after it changes', async t => {
  const database = await createDatabase();
  let server = await startServer(database.settings);
  t.after(() => server.stop().then(database.remove));
  const signUp = (termsVersion, email = newEmail()) =>
    server.api.post('/auth/signup', {
      email,
      password: PASSWORD,
      country: 'IE',
      termsVersion,
    });
  async function acceptedBy({accessToken}) {
    const data = await apiClient(server.url, accessToken).get('/me/data');
    return data.acceptedTerms.map(({version}) => version);
  }

  const {termsVersion: first, company} = await server.api.get('/legal');
  const sample = await server.api.get('/legal/terms');
  assert.deepEqual([company.isSample, sample.isSample], [true, true]);
  assert.equal((await server.api.get('/legal/risks')).isSample, false);
  const early = await signUp(first);
  assert.deepEqual(await acceptedBy(await signUp(undefined)), []);

  await server.stop();
  server = await startServer({
    ...database.settings,
    TERMS_FILE: await fileOf('New terms'),
  });
  const {termsVersion: second} = await server.api.get('/legal');
  const email = newEmail();
  await refuses(signUp(first, email), 409, 'terms_changed');
  assert.deepEqual(await acceptedBy(await signUp(second, email)), [second]);
  assert.deepEqual(await acceptedBy(early), [first]);
  const former = await server.api.get(`/legal/terms?version=${first}`);
  assert.deepEqual(former.blocks, sample.blocks);
  await refuses(server.api.get('/legal/terms?version=1'), 404, 'not_found');
});
