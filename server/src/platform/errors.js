/** A refusal whose message is fit to show a user. */
export class ApiError extends Error {
  constructor(status, code, message, field) {
    super(message);
    Object.assign(this, {status, code, field});
  }
}
