import {ensureWebApp} from './support/webApp.js';

ensureWebApp();
// In this process, so that Ctrl-C and a supervisor's signals reach the server itself.
await import('../server/src/cli.js');
