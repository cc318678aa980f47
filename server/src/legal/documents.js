import {readFile} from 'node:fs/promises';
import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';

const LONGEST_TEXT = 200_000;
// What a PDF, a Word file or another encoding comes to when it is read as UTF-8.
const NOT_PLAIN_TEXT = /^(%PDF|\{\\rtf|<!doctype|<html)|[\0\uFFFD]/i;

// prettier-ignore
export const DOCUMENTS = {
  terms: {title: 'Terms of use', setting: 'TERMS_FILE', sample: 'sample-terms.txt'},
  privacy: {title: 'Privacy notice', setting: 'PRIVACY_FILE', sample: 'sample-privacy.txt'},
  risks: {title: 'The risks', setting: 'RISKS_FILE', standard: 'risks.txt'},
};

/** The `{text, isSample}` of a document: from the operator's file, or else our own. */
export async function readDocument(name, operatorsFile) {
  const {setting, sample, standard} = DOCUMENTS[name];
  const bytes = await readFile(
    operatorsFile ?? new URL(`texts/${sample ?? standard}`, import.meta.url),
  );
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n').trim();
  if (text === '' || text.length > LONGEST_TEXT || NOT_PLAIN_TEXT.test(text))
    throw new Error(
      `${setting} must hold plain text in UTF-8, of 1 to ${LONGEST_TEXT} characters.`,
    );
  return {text, isSample: !operatorsFile && Boolean(sample)};
}

const MARKS = {heading: /^#+\s+/, item: /^[-*•]\s+/};
// A line that starts in lower case goes on from the one before. Others are kept apart, as in an address.
const WRAPPED = /\n\s*(?=\p{Ll})/gu;

/** Headings, list items and paragraphs. Nothing else in the text means anything, so none of it can run. */
export const blocksOf = text =>
  text
    .replace(/^#+ .*/gm, '$&\n')
    .split(/\n\s*\n|\n(?= *(?:#+|[-*•]) )/)
    .map(block => block.trim().replace(WRAPPED, ' '))
    .filter(Boolean)
    .map(block => {
      const kind = Object.keys(MARKS).find(each => MARKS[each].test(block));
      return kind
        ? {kind, text: block.replace(MARKS[kind], '')}
        : {kind: 'paragraph', text: block};
    });
