import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import sharp from 'sharp';
import {WebSocket} from 'ws';
import * as authenticator from '../../../testing/authenticator.js';
import {createDatabase} from '../../../testing/database.js';
import {launchServer} from '../../../testing/launchServer.js';
import * as monthEnds from '../../../testing/monthEnds.js';

/** Gives each test file a real server of its own. */
export default class ServerEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
    this.database = await createDatabase();
    this.server = await launchServer(this.database.settings);
    // These need Node's own module loader, which Jest replaces inside a test.
    Object.assign(this.global, {
      testServer: this.server,
      WebSocket,
      sharp,
      authenticator,
      monthEnds,
    });
  }

  async teardown() {
    await this.server?.kill();
    await this.database?.remove();
    // On a phone they end with the process. Here the query cache's would keep Jest alive.
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
}
