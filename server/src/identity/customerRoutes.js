import {calendarDay} from '@exchange/core/days';
import multipart from '@fastify/multipart';
import {
  OPTIONAL_IDEMPOTENCY_HEADERS,
  idempotencyKeys,
  idempotent,
} from '../platform/idempotency.js';
import {replies} from '../platform/schemas.js';
import {limitWork} from '../platform/workLimit.js';
import {OWN_SUBMISSION} from './schemas.js';
import {MULTIPART_OPTIONS, checkForm, digestOf, readForm} from './upload.js';

// A form that is refused uses up no submission, but decoding its photos is costly.
const MOST_UPLOADS_A_MINUTE = 20;

const keys = idempotencyKeys({subject: 'submission'});

export function addCustomerRoutes(app, {db, clock, submissions}) {
  // An upload that waits has not been read, so it takes no memory.
  const uploads = limitWork({atOnce: 3, waiting: 32, perUser: 5});

  async function submit({userId, key}, request) {
    const form = await readForm(request);
    const attempt = {userId, key, body: {form: digestOf(form)}};
    const show = source => submissions.latest(source, userId);
    if (await keys.find(db, attempt))
      return {result: await show(db), isNew: false};
    await submissions.assertMaySubmit(db, request.user);
    const upload = await checkForm(form, calendarDay(clock.now()));
    return db.transaction(tx =>
      keys.once(tx, attempt, {
        make: () => submissions.submit(tx, userId, upload),
        show: () => show(tx),
      }),
    );
  }

  app.get(
    '/kyc',
    {
      schema: {
        summary: 'The latest verification submission',
        response: replies(OWN_SUBMISSION),
      },
    },
    ({user}) => submissions.latest(db, user.id),
  );

  // In a scope of its own, so that no other route takes uploads.
  app.register(async scope => {
    await scope.register(multipart, MULTIPART_OPTIONS);
    scope.post(
      '/kyc',
      {
        config: {rateLimit: {max: MOST_UPLOADS_A_MINUTE}},
        // At trace level the multipart parser would log every header, the access token among them.
        logSerializers: {busboyOptions: () => undefined},
        schema: {
          summary: 'Submit details and photos for verification',
          description:
            'Fields: legalName, dob, addressLine, city, postcode. Files: document, selfie and, for an ID card, documentBack.',
          consumes: ['multipart/form-data'],
          headers: OPTIONAL_IDEMPOTENCY_HEADERS,
          response: replies(OWN_SUBMISSION, 200, 202),
        },
      },
      idempotent(
        (attempt, request) =>
          uploads.run(request, () => submit(attempt, request)),
        {status: 202},
      ),
    );
  });
}
