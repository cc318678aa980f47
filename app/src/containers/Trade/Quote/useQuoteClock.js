import {QUOTE_LIFETIME_MS} from '@exchange/core/limits';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {msLeft, renewQuote} from '../../../store/trade';

/** Two minutes' worth. After that the user has probably walked away. */
const MOST_RENEWALS = 8;
/** A press this soon after a new quote appears was meant for the old one. */
const SECONDS_TO_NOTICE = 2;

/** Renders again each time the quote loses a second. */
function useSecondsLeft(quote) {
  const [wakes, setWakes] = useState(0);
  const seconds = Math.ceil(msLeft(quote) / 1000);
  useEffect(() => {
    if (seconds === 0) return undefined;
    const untilNext = msLeft(quote) - (seconds - 1) * 1000;
    const timer = setTimeout(() => setWakes(wakes + 1), untilNext);
    return () => clearTimeout(timer);
  }, [quote, seconds, wakes]);
  return seconds;
}

/**
 * Counts the quote down, and replaces it when it runs out if `mayRenew`.
 * `isRenewing` lasts until the user has had time to see the new one.
 */
export function useQuoteClock({quote, asking}, mayRenew) {
  const dispatch = useDispatch();
  const seconds = useSecondsLeft(quote);
  const isDue =
    seconds === 0 && mayRenew && !asking && quote.renewals < MOST_RENEWALS;
  useEffect(() => {
    if (isDue) dispatch(renewQuote());
  }, [dispatch, isDue]);

  const isUnseen =
    quote.renewals > 0 &&
    seconds > QUOTE_LIFETIME_MS / 1000 - SECONDS_TO_NOTICE;
  return {seconds, isRenewing: isDue || asking !== null || isUnseen};
}
