const GENERAL = 'The payment was declined. Try another way to pay.';

// Codes that point at a stolen card or at fraud (03, 28, 34, 38, 80) are left
// out on purpose: naming them would help whoever holds the card.
const CODES_BY_REASON = {
  'Your bank declined the payment. Contact your bank, or try another card.': [
    1, 4,
  ],
  'There is not enough money in that account. Top it up, or try another way to pay.':
    [5],
  'The PIN was wrong. Check it and try again.': [7],
  'Your bank has blocked or restricted this card. Contact your bank, or try another card.':
    [8, 37, 42, 63],
  'There were too many payments in a short time. Wait a little and try again.':
    [10],
  'The amount is outside what this account allows. Try another amount.': [
    11, 31,
  ],
  'The card or account number was not recognised. Check it and try again.': [
    12, 13,
  ],
  'The wallet sign-in was refused. Check your details and try again.': [19],
  'Neteller is not available in your region. Try another way to pay.': [20],
  'The card has expired. Try another card.': [24],
  'The security code was wrong. Check it and try again.': [32],
  'That account is closed or cannot make this payment. Try another way to pay.':
    [35],
  'The bank or payment network could not be reached. Try again in a few minutes.':
    [44, 51, 98],
  'This kind of card is not accepted. Try another card.': [45, 58],
  'Your bank’s security check (3-D Secure) was not passed. Try again.': [
    69, 70,
  ],
};

/** Skrill's `failed_reason_code` in plain words, with what to do next. */
export const declineReason = code =>
  Object.keys(CODES_BY_REASON).find(reason =>
    CODES_BY_REASON[reason].includes(Number(code)),
  ) ?? GENERAL;
