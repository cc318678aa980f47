import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import sharp from 'sharp';
import {WebSocket} from 'ws';
import {launchServer} from '../../../testing/launchServer.js';

/** Gives each test file a real server of its own. */
export default class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.server = await launchServer();
    // These need Node's own module loader, which Jest replaces inside a test.
    Object.assign(this.global, {testServer: this.server, WebSocket, sharp});
  }

  async teardown() {
    await this.server?.kill();
    await super.teardown();
  }
}
