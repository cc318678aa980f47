import {DAY_MS} from '@exchange/core/durations';
import {formatFiat} from '@exchange/core/format';
import {findUser} from '../../accounts/users.js';
import {cardMoneyOf} from '../../payments/cardMoney.js';

const NEW_ACCOUNT_DAYS = 7;
const RECENT_DAYS = 30;

/** What staff should know before they release a withdrawal. */
export const createReview =
  ({db, clock, accounts, limits}) =>
  async ({userId, asset, method}) => {
    const user = await findUser(db, userId);
    const accountAgeDays = Math.floor((clock.now() - user.createdAt) / DAY_MS);
    const since = new Date(clock.now() - RECENT_DAYS * DAY_MS);
    const cardMoney = (await cardMoneyOf(db, userId, since)).map(paid =>
      formatFiat(paid.amount, paid.asset),
    );
    const hold = await limits.holdOn(db, userId, asset);
    const changes = await accounts.latestSecurityChangesOf(db, userId, since);
    const pausedUntil = await accounts.withdrawalsHeldUntil(db, userId);
    const warnings = [
      user.frozen && 'The account is frozen.',
      !user.identityReviewed && 'Nobody has seen the identity photos.',
      accountAgeDays < NEW_ACCOUNT_DAYS &&
        `The account is less than ${NEW_ACCOUNT_DAYS} days old.`,
      cardMoney.length > 0 &&
        `It paid ${cardMoney.join(' and ')} by card in the last ${RECENT_DAYS} days.`,
      method !== 'card' &&
        hold?.isCovered === false &&
        `It would keep less than its card money, which is held until ${hold.endsAt}. Do not send this.`,
      ...changes.map(
        ({words, createdAt}) => `${words} at ${createdAt.toISOString()}.`,
      ),
      pausedUntil &&
        `Its withdrawals are held until ${pausedUntil}. Do not send this.`,
    ].filter(Boolean);
    return {accountAgeDays, identityReviewed: user.identityReviewed, warnings};
  };
