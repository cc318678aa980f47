import {createDatabase} from '../../../testing/database.js';
import {TEST_SETTINGS, clientsOf} from '../../../testing/launchServer.js';
import {startExchange} from '../../src/main.js';
import {readSettings} from '../../src/settings.js';

export {createDatabase};

/** The real sandbox in this process, on a database of its own unless `settings` name one. */
export async function startServer(settings = {}) {
  const database =
    settings.DATABASE_URL || settings.DATA_DIR
      ? undefined
      : await createDatabase();
  const {url, parts, stop} = await startExchange(
    readSettings({...TEST_SETTINGS, ...database?.settings, ...settings}),
  );
  return {
    url,
    parts,
    ...clientsOf(url, parts.settings.opsToken),
    async stop() {
      await stop();
      await database?.remove();
    },
  };
}
