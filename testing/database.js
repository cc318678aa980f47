import {randomBytes} from 'node:crypto';
import {cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import pg from 'pg';

const {TEST_DATABASE_URL, TEST_DATA_TEMPLATE} = process.env;

async function administer(sql) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/**
 * An empty database, as the settings that name it and the function that removes it. To save
 * time an embedded one may have today's tables already, unless `isBlank`.
 */
export async function createDatabase({isBlank = false} = {}) {
  if (TEST_DATABASE_URL) {
    const name = `test_${randomBytes(8).toString('hex')}`;
    await administer(`create database ${name}`);
    return {
      settings: {DATABASE_URL: new URL(`/${name}`, TEST_DATABASE_URL).href},
      remove: () => administer(`drop database ${name} with (force)`),
    };
  }
  const folder = await mkdtemp(path.join(tmpdir(), 'exchange-data-'));
  if (TEST_DATA_TEMPLATE && !isBlank)
    await cp(TEST_DATA_TEMPLATE, folder, {recursive: true});
  return {
    settings: {DATA_DIR: folder},
    remove: () => rm(folder, {recursive: true}),
  };
}
