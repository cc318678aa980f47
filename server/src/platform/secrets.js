import {hkdfSync, randomBytes} from 'node:crypto';

/** With another secret, a server would refuse the others' tokens and seal photos that they cannot open. */
async function assertSameSecret(db, check) {
  const {secretCheck} = await db.one(
    'UPDATE installation SET secret_check = coalesce(secret_check, $1) RETURNING secret_check',
    [check],
  );
  if (secretCheck !== check)
    throw new Error(
      'EXCHANGE_SECRET is not the one that this database was set up with.',
    );
}

/**
 * Marks a new database with its mode, and refuses one made in the other, so that
 * play money can never become real. Sandbox servers share a generated secret
 * through it; a live secret is a setting and is never stored.
 */
export async function openSecrets({db, settings}) {
  const generated =
    settings.mode === 'sandbox' ? randomBytes(32).toString('hex') : null;
  await db.query(
    'INSERT INTO installation (mode, sandbox_secret) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [settings.mode, generated],
  );
  const {mode, sandboxSecret} = await db.one(
    'SELECT mode, sandbox_secret FROM installation',
  );
  if (mode !== settings.mode) {
    throw new Error(
      `This database belongs to ${mode} mode. Use another one for ${settings.mode} mode.`,
    );
  }
  const secret = sandboxSecret ?? settings.secret;
  const key = purpose =>
    Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  await assertSameSecret(db, key('secret check').toString('hex'));
  return {key};
}
