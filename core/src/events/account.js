import {formatReference} from '../format.js';

export const ACCOUNT_WORDS = {
  'kyc.verified': () => ({
    title: 'Identity verified',
    body: 'You can now buy, sell, deposit and withdraw.',
  }),
  'kyc.rejected': ({reason}) => ({title: 'Verification failed', body: reason}),
  'support.replied': ({subject, reply}, id) => ({
    title: 'Support has replied',
    body: subject,
    letter: {
      subject: `Reply to your ticket ${formatReference(id)}`,
      text: `About "${subject}":\n\n${reply}\n\nYou can answer under Support in the app.`,
    },
  }),
};
