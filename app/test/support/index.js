import {readdirSync} from 'node:fs';
import path from 'node:path';
import {cleanupAsync, render, screen} from '@testing-library/react-native';
import App from '../../src/App';
import {USER_RECORD, writeRecord} from '../../src/utils/storage/records';
import {saveTokens} from '../../src/utils/storage/tokens';

export {phone} from './phone';

// Compiling a screen on first use can take longer than a test waits for it.
const SCREENS = path.join(__dirname, '../../src/containers');
readdirSync(SCREENS, {recursive: true})
  .filter(file => path.basename(file) === 'index.js')
  .forEach(file => require(path.join(SCREENS, file)));

/** This file's own server: see testing/launchServer.js. */
export const server = global.testServer;

/** Launches the app with whatever the phone has stored, and waits for its first screen. */
export async function openApp() {
  await cleanupAsync();
  render(<App />);
  await screen.findAllByRole('heading');
}

export {openApp as reopenApp};

/** Launches the app as an account from `server.createUser`, or as a new one made with these options. */
export async function openSignedIn(accountOrOptions = {}) {
  const account = accountOrOptions.user
    ? accountOrOptions
    : await server.createUser(accountOrOptions);
  await cleanupAsync();
  await saveTokens(account);
  await writeRecord(USER_RECORD, {session: {user: account.user}});
  await openApp();
  return account;
}
