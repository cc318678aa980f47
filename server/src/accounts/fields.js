import {
  countryProblem,
  emailProblem,
  passwordProblem,
} from '@exchange/core/accounts';
import {emailSpellings, normaliseEmail} from '@exchange/core/email';
import {invalid} from '../platform/errors.js';
import {STRING, object, text} from '../platform/schemas.js';
import {findUserByEmail} from './users.js';

export const TEXT = text(1000);

/** The schema of a body in which each of these texts is required. */
export const bodyOf = (...required) =>
  object(Object.fromEntries(required.map(name => [name, TEXT])));

/** Like `bodyOf`, with a new password, whose own rule says what is wrong with its length. */
export const bodyWithNewPassword = (...required) =>
  object({...bodyOf(...required).properties, password: STRING});

function checked(field, value, problemOf) {
  const problem = problemOf(value);
  if (problem) throw invalid(problem, field);
  return value;
}

/** The address as its account spells it, or as a new account would. */
export async function emailOf(db, {email}) {
  const spellings = emailSpellings(checked('email', email, emailProblem));
  const account = spellings.length > 1 && (await findUserByEmail(db, email));
  return account ? account.email : normaliseEmail(email);
}

export const newPasswordOf = ({password}) =>
  checked('password', password, passwordProblem);

export const countryOf = ({country}) =>
  checked('country', country.trim().toUpperCase(), countryProblem);
