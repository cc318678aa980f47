import {createChecker} from './check/index.js';
import {runChecks} from './checkQueue.js';
import {addCustomerRoutes} from './customerRoutes.js';
import {createPhotoStore, resealPhotos} from './photos.js';
import {enforceRetention} from './retention.js';
import {addStaffRoutes} from './staffRoutes.js';
import {createSubmissions} from './submissions.js';

export function setUpIdentity(
  app,
  {
    settings,
    clock,
    db,
    jobs,
    queue,
    secrets,
    tellUser,
    accounts,
    notifications,
    ledger,
  },
) {
  const photoStore = createPhotoStore(secrets.keyHistory('identity photos'));
  const submissions = createSubmissions({
    clock,
    queue,
    accounts,
    notifications,
    tellUser,
    photoStore,
  });
  const checker = createChecker({acceptSpecimens: settings.mode === 'sandbox'});
  // Documents are known only by their hashes, which a later key could not match.
  const [documentSecret] = secrets.keyHistory('identity documents');

  runChecks({clock, queue, checker, photoStore, submissions, documentSecret});
  jobs.onStop(checker.close);
  resealPhotos({db, clock, jobs, queue, photoStore});
  enforceRetention({clock, queue, accounts, ledger});
  addCustomerRoutes(app, {db, clock, submissions});
  addStaffRoutes(app, {db, submissions, photoStore});

  return {countPending: () => submissions.countPending(db.background)};
}
