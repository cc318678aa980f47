import {
  countryProblem,
  emailProblem,
  normaliseEmail,
  passwordProblem,
} from '@exchange/core/accounts';
import {invalid} from '../platform/errors.js';
import {object, text} from '../platform/schemas.js';

export const TEXT = text(1000);

/** The schema of a body in which each of these texts is required. */
export const bodyOf = (...required) =>
  object(Object.fromEntries(required.map(name => [name, TEXT])));

function checked(field, value, problemOf) {
  const problem = problemOf(value);
  if (problem) throw invalid(problem, field);
  return value;
}

export const emailOf = ({email}) =>
  checked('email', normaliseEmail(email), emailProblem);

export const newPasswordOf = ({password}) =>
  checked('password', password, passwordProblem);

export const countryOf = ({country}) =>
  checked('country', country.trim().toUpperCase(), countryProblem);
