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
} from './session';
