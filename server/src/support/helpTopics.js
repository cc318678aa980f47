// Figures come from the rules themselves, so the page cannot fall out of date.
import {ASSETS} from '@exchange/core/assets';
import {CARD_HOLD_NOTE} from '@exchange/core/cardHold';
import {MINUTE_MS} from '@exchange/core/durations';
import {formatAmount, formatFiat, formatRate} from '@exchange/core/format';
import {MAX_SUBMISSIONS_PER_DAY, MIN_AGE} from '@exchange/core/identity';
import {
  DAILY_CARD_CAP_EUR,
  MIN_ORDER_TOTAL,
  PAYMENT_PRICE_TOLERANCE,
  PAYMENT_WINDOW_MS,
  QUOTE_LIFETIME_MS,
} from '@exchange/core/limits';
import {PAYMENT_FEE_RATE, TRADING_FEE_RATE} from '@exchange/core/pricing';

const withdrawalFees = ASSETS.map(({symbol, withdrawFee}) =>
  formatAmount(withdrawFee, symbol),
).join(', ');

/** Answers by question, by topic. */
export const HELP_TOPICS = {
  'Buying and selling': {
    'What does it cost?': `Every trade has a fee of ${formatRate(TRADING_FEE_RATE)}. Paying by card, Skrill or Neteller adds ${formatRate(PAYMENT_FEE_RATE)}. You see the price, the fee and the total before you confirm.`,
    'How much can I buy?': `The smallest order is ${formatFiat(MIN_ORDER_TOTAL, 'EUR')} or ${formatFiat(MIN_ORDER_TOTAL, 'GBP')}. Card buys and card deposits together are limited to ${formatFiat(DAILY_CARD_CAP_EUR, 'EUR')} in any 24 hours.`,
    'Why did my price change?': `A quote lasts ${QUOTE_LIFETIME_MS / 1000} seconds. After that we fetch a new one and ask you again. Nothing is placed at a price that you have not confirmed.`,
    'I paid, but my order failed': `A card or e-wallet order keeps its price for ${PAYMENT_WINDOW_MS / MINUTE_MS} minutes, unless the market rises by more than ${formatRate(PAYMENT_PRICE_TOLERANCE)}. If your money arrives too late, all of it goes to your cash balance.`,
    'Why can I not trade EOS?':
      'EOS can be deposited, held and withdrawn, but not bought or sold.',
  },
  Deposits: {
    'When does my deposit arrive?':
      'Cash arrives as soon as the payment provider confirms it. Coins show as pending once we see the transfer, and reach your balance when we have confirmed it. Deposits have no fee.',
    'I left out the memo or tag':
      'XRP and EOS deposits share one address, and the memo tells us which are yours. Send us a message with the transaction hash, the amount and the address that you sent from.',
  },
  Withdrawals: {
    'Why is my withdrawal still processing?':
      'Most customer funds are held offline, so our team releases each withdrawal. Until then the amount is locked, and you can cancel it. If we reject it, all of it returns to your balance.',
    'What does a withdrawal cost?': `Cash is free. For coins, the fee comes out of the amount: ${withdrawalFees}.`,
    'Where does my cash go?':
      'Back to any Skrill or Neteller wallet that you have paid from, or to your card, up to what it paid. For more than that, deposit from an e-wallet once to link it.',
    'Why is some of my money on hold?': `${CARD_HOLD_NOTE} Until then your account must keep that much value, but cash can go back to the card.`,
    'Why am I asked for a code?':
      'The first time that you send money to an address or a wallet, we e-mail you a code. That way your password alone takes nothing out.',
  },
  'Your account': {
    'How do I verify my identity?': `Open Account, then Verification. You need to be ${MIN_AGE} or older, with a passport or ID card. The check usually takes under a minute; if the photos are unclear, our team looks at them. You can try ${MAX_SUBMISSIONS_PER_DAY} times in 24 hours.`,
    'I have lost my authenticator':
      'Sign in with a recovery code. Under Account, Security, use another to turn two-step verification off, and then turn it on again. Without them, write to us: we will send your e-mail address a link that turns it off. Withdrawals then wait for 72 hours.',
    'I can no longer read my e-mail':
      'Write to us. Once we have made sure that it is you, we move your account to a new address. Withdrawals then wait for 72 hours.',
    'My account is frozen':
      'You can still see your balances and write to us, and money already on its way is still credited. Send us a message to find out why.',
    'I did not make a withdrawal that you told me about':
      'Write to us at once, so that we can reject it before it is released, and reset your password, which signs out every device. We never ask for your password by e-mail.',
    'How do I close my account?':
      'Withdraw everything first. "Convert small balances" turns holdings that are too small to sell into cash. Then choose Delete account in Settings.',
  },
};
