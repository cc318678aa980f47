import {hkdfSync, randomBytes} from 'node:crypto';
import {seal, unseal} from './sealing.js';

const FORMER = 'former secrets';

const keyOf = (secret, purpose) =>
  Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
const checkOf = secret => keyOf(secret, 'secret check').toString('hex');

const openFormer = (secret, sealed) =>
  sealed ? JSON.parse(unseal(keyOf(secret, FORMER), FORMER, sealed)) : [];

/**
 * Resolves with the secrets that came before this one, and moves on to it from `previous`.
 * With any other, a server would refuse its peers' tokens and seal photos that they cannot open.
 */
async function adopt(tx, installation, {secret, previous}) {
  const {secretCheck, formerSecrets} = installation;
  if (secretCheck === checkOf(secret)) return openFormer(secret, formerSecrets);
  if (secretCheck && !(previous && secretCheck === checkOf(previous))) {
    throw new Error(
      'EXCHANGE_SECRET is not the one that this database was set up with. To change it, give the old one as PREVIOUS_EXCHANGE_SECRET.',
    );
  }
  const former = secretCheck
    ? [...openFormer(previous, formerSecrets), previous]
    : [];
  await tx.query(
    'UPDATE installation SET secret_check = $1, former_secrets = $2',
    [
      checkOf(secret),
      seal(keyOf(secret, FORMER), FORMER, JSON.stringify(former)),
    ],
  );
  return former;
}

/**
 * Marks a new database with its mode, and refuses one made in the other, so that
 * play money can never become real. Sandbox servers share a generated secret
 * through it; a live secret is a setting and is never stored while it is in use.
 */
export const openSecrets = ({db, settings}) =>
  db.transaction(async tx => {
    const generated =
      settings.mode === 'sandbox' ? randomBytes(32).toString('hex') : null;
    await tx.query(
      'INSERT INTO installation (mode, sandbox_secret) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [settings.mode, generated],
    );
    const installation = await tx.one(
      'SELECT mode, sandbox_secret, secret_check, former_secrets FROM installation FOR UPDATE',
    );
    if (installation.mode !== settings.mode) {
      throw new Error(
        `This database belongs to ${installation.mode} mode. Use another one for ${settings.mode} mode.`,
      );
    }
    const secret = installation.sandboxSecret ?? settings.secret;
    const former = await adopt(tx, installation, {
      secret,
      previous: settings.previousSecret,
    });
    return {
      key: purpose => keyOf(secret, purpose),
      /** For what is stored: the key under each secret that there has been, oldest first. */
      keyHistory: purpose =>
        [...former, secret].map(each => keyOf(each, purpose)),
    };
  });
