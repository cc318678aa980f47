export const LEGAL_TITLES = new Map([
  ['terms', 'Terms of use'],
  ['privacy', 'Privacy notice'],
  ['risks', 'The risks'],
]);
