import {createHash} from 'node:crypto';
import {DAY_MS} from '@exchange/core/durations';
import Bowser from 'bowser';
import {prune} from '../platform/database/prune.js';

const KNOWN_FOR_MS = 365 * DAY_MS;
const MOST_AGENT_LENGTH = 500;
const BROWSERS = new Set(Object.values(Bowser.BROWSER_MAP));

/** Only ever words of ours, since whoever signs in chooses the header and the owner is mailed the name. */
function nameOf(userAgent) {
  // React Native's requests carry the name of the system's HTTP client.
  if (userAgent.startsWith('okhttp/')) return 'Android app';
  if (userAgent.includes(' CFNetwork/')) return 'iPhone or iPad app';
  const {browser, os} = Bowser.parse(userAgent || 'unknown');
  if (!BROWSERS.has(browser.name)) return 'Unknown device';
  return os.name ? `${browser.name} on ${os.name}` : browser.name;
}

/** The `{name, key}` of the device behind a request. Without an X-Device-Id it has no key. */
export function deviceOf({headers}) {
  const id = headers['x-device-id'];
  return {
    name: nameOf((headers['user-agent'] ?? '').slice(0, MOST_AGENT_LENGTH)),
    key: id ? createHash('sha256').update(id).digest('base64url') : null,
  };
}

/** The devices whose sign-in is no news to the owner. */
export function createKnownDevices({db, clock}) {
  return {
    has: async (source, email, {key}) =>
      Boolean(
        key &&
        (await source.one(
          `SELECT 1 FROM known_devices
           WHERE user_id = (SELECT id FROM users WHERE email = $1) AND device_key = $2`,
          [email, key],
        )),
      ),

    async remember(source, userId, {key}) {
      if (!key) return;
      await source.query(
        `INSERT INTO known_devices (user_id, device_key, signed_in_at) VALUES ($1, $2, $3)
         ON CONFLICT (user_id, device_key) DO UPDATE SET signed_in_at = $3`,
        [userId, key, new Date(clock.now())],
      );
    },

    /** Once the owner has thrown someone out, only the devices still signed in stay known. */
    forgetSignedOut: (tx, userId) =>
      tx.query(
        `DELETE FROM known_devices WHERE user_id = $1 AND NOT EXISTS (
           SELECT FROM sessions WHERE user_id = $1 AND device_key = known_devices.device_key)`,
        [userId],
      ),

    prune: () =>
      prune(db, 'known_devices', 'signed_in_at < $1', [
        new Date(clock.now() - KNOWN_FOR_MS),
      ]),
  };
}
