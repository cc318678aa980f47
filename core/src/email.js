import punycode from 'punycode.js';
import {visibleText} from './text.js';

// Refuses the characters that would let an address carry a second recipient.
const EMAIL_PATTERN =
  /^[^\s\p{Cc}@,;:<>()[\]\\"]+@(?:[\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u;
const MAX_EMAIL_LENGTH = 254;

export const isEmail = text =>
  text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);

/** What keyboards put in place of the key that was pressed. */
const RETYPED = [
  [/[‘’]/g, "'"],
  [/—/g, '--'],
  [/[\u2010-\u2013]/g, '-'],
  [/。/g, '.'],
  // A Turkish keyboard's capital i keeps its dot when it is made small again.
  [/i\u0307/g, 'i'],
];

const asTyped = text =>
  visibleText(text).normalize('NFKC').trim().toLowerCase();

/** An "xn--" domain in its own letters, if it is the encoding of a name that we take. */
function withReadableDomain(email) {
  if (!isEmail(email)) return email;
  try {
    const readable = asTyped(punycode.toUnicode(email));
    const isSame = punycode.toASCII(readable) === punycode.toASCII(email);
    return isSame && isEmail(readable) ? readable : email;
  } catch {
    return email;
  }
}

/** The one spelling of an address, under which a new account is stored. */
export const normaliseEmail = text =>
  withReadableDomain(
    RETYPED.reduce(
      (email, [retyped, meant]) => email.replace(retyped, meant),
      asTyped(text),
    ),
  );

/**
 * The spellings under which an account may hold an address. Older accounts
 * kept theirs as typed, so two can share a mailbox, and the typed one comes first.
 */
export function emailSpellings(text) {
  const email = normaliseEmail(text);
  if (!isEmail(email)) return [asTyped(text)];
  const spellings = [email, punycode.toASCII(email)].flatMap(spelling => [
    spelling,
    spelling.replace(/'/g, '’'),
  ]);
  return [...new Set([asTyped(text), ...spellings])];
}
