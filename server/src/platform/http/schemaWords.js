const TYPES = {
  string: 'text',
  integer: 'a whole number',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
  null: 'null',
};

const FORMATS = {
  'date-time': 'a time such as 2027-01-31T09:00:00Z',
  date: 'a day such as 2027-01-31',
};

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const atLeast = (limit, noun) =>
  limit === 1 ? 'cannot be empty' : `needs at least ${counted(limit, noun)}`;

/** By the keyword that a value broke. */
const REASONS = {
  required: () => 'is missing',
  additionalProperties: () => 'is not expected',
  type: ({type}) =>
    `must be ${[type]
      .flat()
      .map(name => TYPES[name])
      .join(' or ')}`,
  enum: ({allowedValues}) =>
    `must be one of ${allowedValues.map(String).join(', ')}`,
  const: ({allowedValue}) => `must be ${allowedValue}`,
  format: ({format}) => FORMATS[format] && `must be ${FORMATS[format]}`,
  maxLength: ({limit}) => `can have at most ${counted(limit, 'character')}`,
  minLength: ({limit}) => atLeast(limit, 'character'),
  maxItems: ({limit}) => `can have at most ${counted(limit, 'item')}`,
  minItems: ({limit}) => atLeast(limit, 'item'),
  uniqueItems: () => 'cannot name anything twice',
  maximum: ({limit}) => `can be at most ${limit}`,
  minimum: ({limit}) => `must be at least ${limit}`,
};

/** `{message, field}` for a validator's error, in words that a form can show beside the field. */
export function schemaProblem({instancePath, params, keyword}, part) {
  const field = [
    ...instancePath.split('/'),
    params.missingProperty ?? params.additionalProperty,
  ]
    .filter(Boolean)
    .join('.');
  const name = field.replace(
    /(?<=[a-z])[A-Z][a-z]/g,
    start => ` ${start.toLowerCase()}`,
  );
  const reason = REASONS[keyword]?.(params) ?? 'is not in the expected form';
  return {
    message: `The ${name || `request’s ${part}`} ${reason}.`,
    field: field || undefined,
  };
}
