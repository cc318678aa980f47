import {BOOLEAN, STRING, listOf, object, replies} from '../platform/schemas.js';
import {forMetrics} from '../platform/staffRoute.js';

export const addAuditRoute = (app, {db, ledger}) =>
  app.get(
    '/ops/audit',
    forMetrics('Check that the books balance', {
      response: replies(object({ok: BOOLEAN, problems: listOf(STRING)})),
    }),
    () => db.background.unhurried(ledger.audit),
  );
