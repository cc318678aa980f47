import {dictionary} from '@zxcvbn-ts/language-common';

const COMMON = new Set(dictionary['passwords-common']);

// Most of the list is too short to be allowed, and people make up the length with a year or a "!".
const MOST_APPENDED = 4;

export function commonPasswordProblem(password) {
  const plain = password.normalize('NFKC').toLowerCase().trim();
  const appended = /\P{L}*$/u.exec(plain.slice(-MOST_APPENDED))[0].length;
  for (let cut = 0; cut <= appended; cut++) {
    if (COMMON.has(plain.slice(0, plain.length - cut)))
      return 'That password is one of the most common. Try a few unrelated words';
  }
}
