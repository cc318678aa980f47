import {buildApp} from './app.js';
import {openPlatform} from './platform/index.js';
import {setUpSandbox} from './sandbox/index.js';

// Room for every client to reconnect at once.
const CONNECTION_BACKLOG = 4096;

async function listen(app, {host, port}) {
  try {
    await app.listen({host, port, backlog: CONNECTION_BACKLOG});
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is already in use. Stop what is using it, or set PORT to another.`,
      {cause: error},
    );
  }
  const reachable = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${app.server.address().port}`;
}

/** The driver's own errors, such as "Invalid URL", do not say what was being opened. */
function explainDatabase(error, {databaseUrl}) {
  if (!databaseUrl || !error.code) throw error;
  throw new Error(
    `The database at DATABASE_URL cannot be used: ${error.message || error.code}`,
    {cause: error},
  );
}

/** Starts the exchange. `stop` finishes the work under way and then closes everything. */
export async function startExchange(settings) {
  const platform = await openPlatform(settings).catch(error =>
    explainDatabase(error, settings),
  );
  let app;

  async function stop() {
    await Promise.all([platform.jobs.stop(), app?.close()]);
    await platform.bus.flush();
    await platform.db.close();
  }

  try {
    const built = await buildApp(platform);
    app = built.app;
    const parts = Object.freeze({...platform, ...built.features});
    const sandbox =
      settings.mode === 'sandbox' ? await setUpSandbox(app, parts) : undefined;
    const url = await listen(app, settings);
    settings.publicUrl ??= url;
    sandbox?.servedAt(url);
    platform.jobs.start();
    return {url, parts, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
