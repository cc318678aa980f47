import {conflict, unauthenticated} from '../platform/errors.js';
import {networkOf} from '../platform/http/network.js';
import {
  OPTIONAL_IDEMPOTENCY_HEADERS,
  idempotencyKeys,
} from '../platform/idempotency.js';
import {NO_CONTENT, created, object, replies} from '../platform/schemas.js';
import {deviceOf} from './devices.js';
import {
  TEXT,
  approvedBody,
  bodyWithNewPassword,
  countryOf,
  emailOf,
  newPasswordOf,
} from './fields.js';
import {SIGN_IN} from './schemas.js';
import {repeatKeyOf} from './secondFactor/proofs.js';
import {findUserByEmail} from './users.js';

const MOST_TAKEN_ADDRESSES = 20;

// A rush of other requests must not keep customers from their accounts.
const URGENT = {isUrgent: true};

const SIGN_UP_BODY = object(
  bodyWithNewPassword('email', 'country').properties,
  {
    termsVersion: {
      ...TEXT,
      description: 'From GET /legal, if the user was shown them',
    },
  },
);
const REFRESH_BODY = object({}, {refreshToken: TEXT});

// A key belongs to the account that it made, and a repeat must know its password too.
const keys = idempotencyKeys({subject: 'sign-up', fingerprintOf: () => ''});

const open = (summary, schema, config) => ({
  config: {access: 'public', ...config},
  schema: {summary, response: replies(SIGN_IN), ...schema},
  // With the token in a cookie, there may be no body at all.
  preValidation: async request => {
    request.body ??= {};
  },
});

export function addSignInRoutes(
  app,
  {
    db,
    legal,
    users,
    passwords,
    sessions,
    emailLinks,
    transport,
    throttle,
    knownDevices,
    secondFactor,
    securityChanges,
  },
) {
  /** Resolves with the tokens of a new sign-in, if the request's password is right. It may need a code too. */
  async function signIn(request, email) {
    const {password, code} = request.body;
    const device = deviceOf(request);
    const account = await passwords.identify(request, {
      email,
      password,
      device,
    });
    if (!account) return undefined;
    const proof = await secondFactor.check(
      account.id,
      code,
      repeatKeyOf(request),
    );
    return db.transaction(async tx => {
      const user = await passwords.findIfCurrent(tx, account);
      if (!user) return undefined;
      await secondFactor.spend(tx, user, proof);
      if (!(await knownDevices.has(tx, email, device)))
        await securityChanges.record(tx, user, 'new_device', {
          device: device.name,
        });
      return sessions.start(tx, user.id, device);
    });
  }

  async function signInAgain(request, email, key) {
    const user = key && (await findUserByEmail(db, email));
    const isRepeat = user && (await keys.find(db, {userId: user.id, key}));
    return isRepeat && signIn(request, email);
  }

  /**
   * Signing in at once cannot hide that an address is taken, so each network may learn
   * that of only a few. After those, taken and free addresses are refused alike.
   */
  async function signUp(tx, details, {network, device, key}) {
    const revealed = `taken addresses revealed to ${network}`;
    await throttle.assertRoom(tx, revealed, MOST_TAKEN_ADDRESSES);
    const user = await users.add(tx, details);
    if (user) {
      await legal.accept(tx, user.id, details.termsVersion);
      if (key) await keys.spend(tx, {userId: user.id, key}, user.id);
      await emailLinks.send(tx, user, 'confirm-email');
      return sessions.start(tx, user.id, device);
    }
    const {attempts} = await throttle.add(
      tx,
      `${details.email} revealed to ${network}`,
    );
    if (attempts === 1) await throttle.add(tx, revealed);
  }

  app.post(
    '/auth/signup',
    open('Create an account and sign in', {
      headers: OPTIONAL_IDEMPOTENCY_HEADERS,
      body: SIGN_UP_BODY,
      response: created(SIGN_IN),
    }),
    async (request, reply) => {
      const {body, headers} = request;
      const key = headers['idempotency-key'];
      const email = await emailOf(db, body);
      const country = countryOf(body);
      const passwordHash = await passwords.hash(request, newPasswordOf(body));
      const first = await db.transaction(tx =>
        signUp(
          tx,
          {email, country, passwordHash, termsVersion: body.termsVersion},
          {network: networkOf(request), device: deviceOf(request), key},
        ),
      );
      const grant = first ?? (await signInAgain(request, email, key));
      if (!grant) {
        throw conflict(
          'email_taken',
          'This address already has an account. Sign in instead.',
          'email',
        );
      }
      return transport.deliver(request, reply.code(first ? 201 : 200), grant);
    },
  );

  app.post(
    '/auth/login',
    open(
      'Sign in',
      {
        headers: OPTIONAL_IDEMPOTENCY_HEADERS,
        body: approvedBody({email: TEXT}),
      },
      URGENT,
    ),
    async (request, reply) => {
      const grant = await signIn(request, await emailOf(db, request.body));
      if (!grant)
        throw unauthenticated('That e-mail address or password is not right.');
      return transport.deliver(request, reply, grant);
    },
  );

  app.post(
    '/auth/refresh',
    open(
      'Exchange a refresh token for new tokens',
      {body: REFRESH_BODY},
      URGENT,
    ),
    async (request, reply) => {
      const grant = await sessions.refresh(transport.refreshTokenOf(request));
      if (!grant)
        throw unauthenticated('Your sign-in has ended. Sign in again.');
      return transport.deliver(request, reply, grant);
    },
  );

  app.post(
    '/auth/logout',
    open('Sign out', {body: REFRESH_BODY, response: NO_CONTENT}),
    async (request, reply) => {
      await sessions.signOut(transport.refreshTokenOf(request));
      transport.clear(request, reply);
      return reply.code(204).send();
    },
  );
}
