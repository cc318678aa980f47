/** A refusal whose message is fit to show a user. */
export class ApiError extends Error {
  constructor(status, code, message, field) {
    super(message);
    Object.assign(this, {status, code, field});
  }
}

export const invalid = (message, field) =>
  new ApiError(400, 'invalid_request', message, field);

export const unauthenticated = (message = 'Sign in to continue.') =>
  new ApiError(401, 'unauthenticated', message);

export const forbidden = ({code, message}) => new ApiError(403, code, message);

export const unconfirmed = (message, field) =>
  new ApiError(403, 'confirmation_failed', message, field);

export const wrongPassword = field =>
  unconfirmed('That password is not right', field);

export const notFound = subject =>
  new ApiError(404, 'not_found', `There is no such ${subject}.`);

export const conflict = (code, message, field) =>
  new ApiError(409, code, message, field);

/** Like `forbidden`, it takes a problem as core's rules give it. */
export const unprocessable = ({code, message}, field) =>
  new ApiError(422, code, message, field);

export const overloaded = () =>
  new ApiError(
    503,
    'overloaded',
    'The exchange is very busy. Try again in a moment.',
  );

export const noRateYet = () =>
  new ApiError(
    503,
    'prices_unavailable',
    'The exchange rate is not available yet. Try again soon.',
  );

/** Resolves with the `{result}` of `work`, or with its `{refusal}`. A fault is still thrown. */
export async function attempt(work) {
  try {
    return {result: await work()};
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return {refusal: error};
  }
}
