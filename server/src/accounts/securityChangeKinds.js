const HOLD = 'To protect your money, nothing can be withdrawn for 72 hours.';
const RESET_IF_NOT_YOU =
  'If that was not you, reset your password with “Forgot your password?” and contact support at once.';
const SUPPORT_IF_NOT_YOU = 'If that was not you, contact support at once.';

/**
 * By stored name: the `words` that staff read, and the `subject` and `paragraphs` of
 * the owner's letter. Those that get round a guard also hold withdrawals.
 */
export const KINDS = {
  new_device: {
    words: 'A new device signed in',
    subject: 'A new device signed in to your account',
    paragraphs: ({device}) => [
      `Your password was used to sign in on a new device: ${device}. Your devices are listed under Account, Security.`,
      RESET_IF_NOT_YOU,
    ],
  },
  device_signed_out: {
    words: 'A device was signed out from another',
    subject: 'A device was signed out of your account',
    paragraphs: ({devices}) => [
      `Signed out from another of your devices: ${devices.join(', ')}.`,
      RESET_IF_NOT_YOU,
    ],
  },
  password_changed: {
    words: 'The password was changed',
    subject: 'Your password was changed',
    paragraphs: () => [
      'Your password was changed, and your other devices were signed out.',
      RESET_IF_NOT_YOU,
    ],
  },
  password_reset: {
    words: 'The password was reset by e-mail',
    subject: 'Your password was changed',
    paragraphs: () => [
      'Your password was changed and every device was signed out.',
      SUPPORT_IF_NOT_YOU,
    ],
  },
  email_changed: {
    words: 'The e-mail address was changed',
    subject: 'Your e-mail address was changed',
    paragraphs: ({email}) => [
      `Your account now uses ${email}, and we will no longer write to this address.`,
      SUPPORT_IF_NOT_YOU,
    ],
  },
  email_changed_by_staff: {
    holdsWithdrawals: true,
    words: 'Staff changed the e-mail address',
    subject: 'Your e-mail address was changed',
    paragraphs: () => [
      `Our staff have moved your account to another e-mail address. ${HOLD}`,
      'If you did not ask for that, contact support at once.',
    ],
  },
  second_factor_on: {
    words: 'Two-step verification was turned on',
    subject: 'Two-step verification is on',
    paragraphs: ({link}) => [
      'Signing in, withdrawals and security changes now need a code from your authenticator app.',
      'If that was not you, open this link within 7 days to turn it off and choose a new password.',
      link,
    ],
  },
  second_factor_off: {
    words: 'Two-step verification was turned off',
    subject: 'Two-step verification is off',
    paragraphs: () => [
      'Your account no longer asks for a code from an authenticator app.',
      RESET_IF_NOT_YOU,
    ],
  },
  second_factor_undone: {
    holdsWithdrawals: true,
    words: 'Two-step verification was turned off by e-mail',
    subject: 'Two-step verification is off',
    paragraphs: () => [
      `A link that we sent here was used to turn off two-step verification. ${HOLD}`,
      SUPPORT_IF_NOT_YOU,
    ],
  },
  recovery_code_used: {
    words: 'A recovery code was used',
    subject: 'A recovery code was used',
    paragraphs: ({left}) => [
      `One of your recovery codes was used, which leaves ${left}. You can get new ones under Account, Security.`,
      RESET_IF_NOT_YOU,
    ],
  },
  recovery_codes_renewed: {
    words: 'The recovery codes were replaced',
    subject: 'You have new recovery codes',
    paragraphs: () => [
      'Your recovery codes were replaced, and the old ones no longer work.',
      RESET_IF_NOT_YOU,
    ],
  },
  biometric_key_enrolled: {
    words: 'A phone’s biometrics were set up for withdrawals',
    subject: 'A phone can now approve your withdrawals',
    paragraphs: () => [
      'A face or fingerprint can now take the place of your password for withdrawals, on one phone.',
      RESET_IF_NOT_YOU,
    ],
  },
  account_deleted: {
    words: 'The account was deleted',
    subject: 'Your account was deleted',
    paragraphs: () => [
      'Your account was deleted, and every device was signed out.',
      SUPPORT_IF_NOT_YOU,
    ],
  },
};
