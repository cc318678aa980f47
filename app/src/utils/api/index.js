export {ApiError, isRefusal, plainError} from './ApiError';
export {longRequest} from './longRequest';
export {
  accessToken,
  dropSession,
  onSessionRefused,
  openSession,
  refreshSession,
  request,
  resumeSession,
  revokeSession,
  whileEndingSession,
} from './session';
