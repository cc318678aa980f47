import {useEffect, useState} from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * False for a moment whenever `subject` changes. Each step's button is where
 * the last one's was, and the second half of a double tap must not press it.
 */
export function useIsSettled(subject) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return settled === subject;
}
