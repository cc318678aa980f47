import {parseDay} from './days.js';
import {visibleText} from './text.js';

export const MIN_AGE = 18;
export const MAX_SUBMISSIONS_PER_DAY = 3;
export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_MEGAPIXELS = 50;

const MAX_AGE = 120;
const MAX_TEXT_LENGTH = 120;

export function ageOn(today, birthDate) {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export const tidyText = text =>
  visibleText(text).normalize('NFC').replace(/\s+/g, ' ');

function birthDateProblem(text, today) {
  const birthDate = parseDay(text);
  if (!birthDate)
    return 'Enter a real date as day, month and year, such as 31/12/1990';
  const age = ageOn(today, birthDate);
  if (age < 0 || age > MAX_AGE) return 'Check the year of your date of birth';
  if (age < MIN_AGE)
    return `You must be at least ${MIN_AGE} to use the exchange`;
}

const textRule = (required, message) => typed => {
  const text = tidyText(typed);
  if (text.length > MAX_TEXT_LENGTH)
    return `Use at most ${MAX_TEXT_LENGTH} characters`;
  if (!required.test(text) || /\p{Cc}/u.test(text)) return message;
};

/**
 * The verification form's fields. Each rule takes the typed text and today's
 * day, and gives a message for the user, or undefined when all is well.
 */
export const DETAIL_RULES = {
  legalName: textRule(
    /^\D*\p{L}\D*$/u,
    'Enter your name as it appears on your document',
  ),
  dob: birthDateProblem,
  addressLine: textRule(/[\p{L}\d]/u, 'Enter your street and house number'),
  city: textRule(/\p{L}/u, 'Enter your town or city'),
  postcode: textRule(/^[\p{L}\d][\p{L}\d -]{1,11}$/u, 'Enter your postcode'),
};

/** The form's photos, with the message for a missing one if it is required. */
export const PHOTOS = {
  document: {missing: 'Add a photo of your passport or ID card'},
  documentBack: {},
  selfie: {missing: 'Add a selfie'},
};
