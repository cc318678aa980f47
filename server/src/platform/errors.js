/** A refusal whose message is fit to show a user. */
export class ApiError extends Error {
  constructor(status, code, message, field) {
    super(message);
    Object.assign(this, {status, code, field});
  }
}

export const invalid = (message, field) =>
  new ApiError(400, 'invalid_request', message, field);

export const notFound = subject =>
  new ApiError(404, 'not_found', `There is no such ${subject}.`);

export const conflict = (code, message, field) =>
  new ApiError(409, code, message, field);
