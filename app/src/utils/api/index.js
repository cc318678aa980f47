export {ApiError, plainError} from './ApiError';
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
