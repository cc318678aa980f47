/** The headers of a request that moves money and may be repeated. */
export const IDEMPOTENCY_HEADERS = {
  type: 'object',
  required: ['idempotency-key'],
  properties: {
    'idempotency-key': {type: 'string', minLength: 1, maxLength: 200},
  },
};
