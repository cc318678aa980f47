import Ajv from 'ajv';
import addFormats from 'ajv-formats';

const validator = coerceTypes =>
  addFormats(new Ajv({coerceTypes, useDefaults: true, strict: false}));

/** Bodies are never coerced: a JSON number would reach us as a rounded amount. */
export function addValidation(app) {
  const exact = validator(false);
  const fromText = validator(true);
  app.setValidatorCompiler(({schema, httpPart}) =>
    (httpPart === 'body' ? exact : fromText).compile(schema),
  );

  // Many clients send the JSON content type even with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}
