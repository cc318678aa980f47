import {ApiError, invalid} from '../errors.js';
import {STRING, object} from '../schemas.js';

export const REFUSAL = {
  description: 'A refusal or a fault',
  ...object({error: object({code: STRING, message: STRING}, {field: STRING})}),
};

const NUL_IN_TEXT = ['22021', '22P05'];

function invalidField({instancePath, params, keyword, message}, part) {
  const path = instancePath.split('/').slice(1);
  const field = [...path, params.missingProperty ?? params.additionalProperty]
    .filter(Boolean)
    .join('.');
  const reasons = {
    required: 'is missing',
    additionalProperties: 'is not expected',
    pattern: 'is not in the expected form',
    enum: `must be one of ${params.allowedValues?.join(', ')}`,
  };
  const text = `${field || `The request's ${part}`} ${reasons[keyword] ?? message}.`;
  return invalid(text, field || undefined);
}

function refusalOf(error) {
  if (error instanceof ApiError) return error;
  if (error.validation)
    return invalidField(error.validation[0], error.validationContext);
  if (NUL_IN_TEXT.includes(error.code)) {
    return invalid('Text cannot contain a null character.');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
}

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
  const told = refusal ?? SERVER_FAULT;
  reply.code(told.status).type('application/json').send(refusalJson(told));
}

export function addRefusals(app) {
  app.setErrorHandler(refuse);
  app.setNotFoundHandler({preValidation: app.rateLimit()}, () => {
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });
}
