import {
  countryProblem,
  emailProblem,
  passwordProblem,
} from '@exchange/core/accounts';
import {emailSpellings, normaliseEmail} from '@exchange/core/email';
import {invalid} from '../platform/errors.js';
import {STRING, object, text} from '../platform/schemas.js';
import {commonPasswordProblem} from './commonPasswords.js';
import {findUserByEmail} from './users.js';

export const TEXT = text(1000);

/** The schema of a body in which each of these texts is required. */
export const bodyOf = (...required) =>
  object(Object.fromEntries(required.map(name => [name, TEXT])));

/** Like `bodyOf`, with a new password, whose own rule says what is wrong with its length. */
export const bodyWithNewPassword = (...required) =>
  object({...bodyOf(...required).properties, password: STRING});

export const CODE = {
  ...text(100),
  description:
    'From the authenticator, or a recovery code, once the second factor is on',
};

/** The body of a security change: these fields, the password, and perhaps a code. */
export const approvedBody = (fields = {}) =>
  object({...fields, password: TEXT}, {code: CODE});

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

export const uncommon = (password, field = 'password') =>
  checked(field, password, commonPasswordProblem);

export const newPasswordOf = (body, field = 'password') =>
  uncommon(checked(field, body[field], passwordProblem), field);

export const countryOf = ({country}) =>
  checked('country', country.trim().toUpperCase(), countryProblem);
