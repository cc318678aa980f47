import {restyle} from '@exchange/core/figuresInText';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** A failed call. `message` is fit to show; `status` is absent if no reply came. */
export class ApiError extends Error {
  constructor({status, code, message, field}) {
    super(message);
    this.name = 'ApiError';
    Object.assign(this, {status, code, field});
  }

  static fromAxios({response, code}) {
    if (response) {
      const {
        message = 'Something went wrong on our side. Try again.',
        ...told
      } = {...response.data?.error};
      return new ApiError({
        code: 'server_error',
        ...told,
        message: restyle(message),
        status: response.status,
      });
    }
    if (TIMEOUT_CODES.includes(code)) {
      return new ApiError({
        code: 'timeout',
        message: 'The server took too long to answer. Try again.',
      });
    }
    return new ApiError({
      code: 'network',
      message: 'We could not reach the server. Check your connection.',
    });
  }

  static signedOut() {
    return new ApiError({code: 'signed_out', message: 'You are signed out.'});
  }
}

/** The same facts as a plain object, which the store can hold. */
export const plainError = ({status, code, message, field}) => ({
  status,
  code,
  message,
  field,
});

/** Of the server's faults, these are known to have changed nothing. */
const UNAVAILABLE = ['prices_unavailable', 'payments_unavailable'];

/** Whether the server looked at the request and said no. */
export const isRefusal = ({status, code, isTurnedAway = false}) =>
  isTurnedAway ||
  UNAVAILABLE.includes(code) ||
  (status >= 400 && status < 500 && ![401, 408, 429].includes(status));

/** Whether the call may have done its work although it failed. */
export const isUnanswered = error => !isRefusal(error) && !(error.status < 500);
