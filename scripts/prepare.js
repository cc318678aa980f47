// npm runs this before it packs, and when it installs from a git address.
import {ensureWebApp} from './support/webApp.js';

ensureWebApp();
