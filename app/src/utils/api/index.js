export {ApiError, isRefusal, isUnanswered, plainError} from './ApiError';
export {download} from './download';
export {longRequest} from './longRequest';
export {
  accessToken,
  dropSession,
  onSessionRefused,
  openSession,
  refreshSession,
  request,
  requestDeletion,
  resumeSession,
  revokeSession,
  whileEndingSession,
} from './session';
export {finishSignOut} from './signOut';
