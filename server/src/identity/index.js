import {calendarDay} from '@exchange/core/days';
import multipart from '@fastify/multipart';
import {createChecker} from './check/index.js';
import {createCheckQueue} from './checkQueue.js';
import {createPhotoStore} from './photos.js';
import {enforceRetention} from './retention.js';
import {addStaffRoutes} from './staffRoutes.js';
import {createSubmissions} from './submissions.js';
import {MULTIPART_OPTIONS, readUpload} from './upload.js';

const CHECK_EVERY_MS = 500;
// A form that is refused uses up no submission, but decoding its photos is costly.
const MOST_UPLOADS_A_MINUTE = 20;

export function setUpIdentity(app, parts) {
  const {settings, clock, db, jobs, secrets} = parts;
  const photoStore = createPhotoStore(secrets.key('identity photos'));
  const submissions = createSubmissions(parts, photoStore);
  const checker = createChecker({acceptSpecimens: settings.mode === 'sandbox'});
  const documentSecret = secrets.key('identity documents');

  jobs.every(
    'check identity',
    CHECK_EVERY_MS,
    createCheckQueue(parts, {checker, photoStore, submissions, documentSecret}),
  );
  app.addHook('onClose', async () => {
    // A check under way still needs its worker.
    await jobs.stop();
    checker.close();
  });
  enforceRetention(parts);

  app.get(
    '/kyc',
    {schema: {summary: 'The latest verification submission'}},
    ({user}) => submissions.latest(db, user.id),
  );

  // In a scope of its own, so that no other route takes uploads.
  app.register(async uploads => {
    await uploads.register(multipart, MULTIPART_OPTIONS);
    uploads.post(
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
        },
      },
      async (request, reply) => {
        await submissions.assertMaySubmit(db, request.user);
        const upload = await readUpload(request, calendarDay(clock.now()));
        const submission = await submissions.submit(request.user.id, upload);
        return reply.code(202).send(submission);
      },
    );
  });

  addStaffRoutes(app, parts, {submissions, photoStore});
}
