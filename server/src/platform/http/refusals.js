import {ApiError, invalid} from '../errors.js';
import {STRING, object} from '../schemas.js';
import {schemaProblem} from './schemaWords.js';

export const RETRY_AFTER_SECONDS = 2;

export const REFUSAL = {
  description: 'A refusal or a fault',
  ...object({error: object({code: STRING, message: STRING}, {field: STRING})}),
};

const NUL_IN_TEXT = ['22021', '22P05'];

// A statement or lock timeout, a deadlock, or a lack of disk, memory or connections.
const DATABASE_GAVE_UP = /^(57014|55P03|40P01|53...)$/;

const UNAVAILABLE = new ApiError(
  503,
  'unavailable',
  'We cannot do that just now. Try again in a moment.',
);

function refusalOf(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const {message, field} = schemaProblem(
      error.validation[0],
      error.validationContext,
    );
    return invalid(message, field);
  }
  if (NUL_IN_TEXT.includes(error.code)) {
    return invalid('Text cannot contain a null character.');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
}

const faultOf = ({code, isUnreachable}) =>
  isUnreachable || DATABASE_GAVE_UP.test(code) ? UNAVAILABLE : SERVER_FAULT;

const SERVER_FAULT = new ApiError(
  500,
  'server_error',
  'Something went wrong on our side. Please try again.',
);

export const refusalJson = ({code, message, field}) =>
  JSON.stringify({error: {code, message, field}});

/** Gives a failure the API's one error shape, and hides what caused a server fault. */
export function refuse(error, request, reply) {
  const refusal = refusalOf(error);
  if (!refusal)
    request.log.error({err: error, req: request}, 'A request failed');
  const told = refusal ?? faultOf(error);
  if (told.status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply.code(told.status).type('application/json').send(refusalJson(told));
}

export function addRefusals(app) {
  app.setErrorHandler(refuse);
  app.setNotFoundHandler({preValidation: app.rateLimit()}, () => {
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });
}
