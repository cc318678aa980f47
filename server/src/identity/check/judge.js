import {ageOn} from '@exchange/core/identity';
import {states} from 'mrz';
import {compareNames} from './names.js';

export const SPECIMEN_STATE = 'UTO';

// Distances between face descriptors. The usual limit of 0.6 admits some
// strangers, so the band below it goes to staff.
export const SAME_PICTURE = 0.26;
const SAME_PERSON = 0.45;
const ANOTHER_PERSON = 0.6;

const PASSPORT_OR_CARD = /[PIAC]/;

const rejected = reason => ({status: 'rejected', reason});
const unclear = note => ({status: 'pending', note});

// Further ahead, a two-digit year may be last century's, or mean "never".
const CLEAR_YEARS_AHEAD = 30;

const digits = day => day.replaceAll('-', '');

/** A zone has "<" in place of each digit that the state does not know. */
function* dateFindings({expiryDate, birthDate}, dob, today) {
  const expiry = `20${expiryDate}`;
  if (
    expiry.includes('<') ||
    expiry.slice(0, 4) - today.slice(0, 4) > CLEAR_YEARS_AHEAD
  ) {
    yield unclear(
      `The expiry, ${expiryDate}, may be distant, permanent or long past`,
    );
  } else if (expiry < digits(today)) {
    yield rejected('This document has expired. Use one that is still valid.');
  }

  const typed = digits(dob).slice(2);
  if (
    [...birthDate].some((digit, at) => digit !== '<' && digit !== typed[at])
  ) {
    yield rejected(
      'The date of birth that you entered differs from the one on the document.',
    );
  } else if (birthDate !== typed) {
    yield unclear(`The document gives only part of a birth date, ${birthDate}`);
  }
  if (ageOn(today, dob) >= 100) {
    yield unclear(
      'The document gives no century, so its holder may be a child',
    );
  }
}

function* documentFindings(zone, {legalName, dob}, {today, acceptSpecimens}) {
  if (zone.state === SPECIMEN_STATE) {
    if (!acceptSpecimens)
      yield rejected('This is a specimen. Use your own passport or ID card.');
  } else if (!Object.hasOwn(states, zone.state)) {
    yield unclear(`The issuing state was read as ${zone.state}`);
  }
  if (!PASSPORT_OR_CARD.test(zone.kind))
    yield unclear('Not a passport or an ID card');

  yield* dateFindings(zone, dob, today);

  const names = compareNames(legalName, zone.nameField);
  if (names === 'different') {
    yield rejected(
      'The name that you entered differs from the one on the document.',
    );
  }
  if (names === 'unclear')
    yield unclear(`The name was read as ${zone.nameField}`);
}

function* faceFindings({selfieFaces, selfieIsDocument, distance}) {
  if (selfieIsDocument)
    yield rejected('The selfie shows a document. Take a photo of your face.');
  if (selfieFaces === 0) {
    yield rejected(
      'We found no face in the selfie. Retake it facing the camera, in good light.',
    );
  } else if (selfieFaces > 1) {
    yield unclear('The selfie shows several faces');
  } else if (distance === undefined) {
    yield unclear('No portrait was found on the document');
  } else if (distance > ANOTHER_PERSON) {
    yield rejected(
      'The face in the selfie does not match the photo on the document.',
    );
  } else if (distance > SAME_PERSON) {
    yield unclear(`The faces are only somewhat alike (${distance.toFixed(2)})`);
  } else if (distance < SAME_PICTURE) {
    yield unclear('The selfie may be a copy of the document’s portrait');
  }
}

/**
 * The verdict on what the photos showed. A rejection has a `reason` for the
 * user, and a pending result has a `note` for staff.
 */
export function judge({zone, ...faces}, details, context) {
  if (!zone) {
    return rejected(
      'We could not read the document. Retake the photo so that the lines with <<< are sharp and whole. On an ID card they are on the back.',
    );
  }
  const findings = [
    ...(zone.intact
      ? documentFindings(zone, details, context)
      : [unclear('The document’s check digits do not hold')]),
    ...faceFindings(faces),
  ];
  const verdict =
    findings.find(({status}) => status === 'rejected') ??
    (findings.length > 0
      ? unclear(findings.map(({note}) => note).join('; '))
      : {status: 'verified'});
  // Look-alikes are folded, so that a document keeps its id however it was read.
  const number = zone.number?.replaceAll('O', '0').replaceAll('I', '1');
  return zone.intact
    ? {...verdict, documentId: `${zone.state}:${number}`}
    : verdict;
}
