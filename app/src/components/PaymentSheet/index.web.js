import {useEffect} from 'react';
import {checkoutAddress} from './checkoutAddress';

/** The provider's page cannot be framed, so the browser goes there and is sent back. */
export function PaymentSheet({payment, onClose}) {
  const address = checkoutAddress(payment);

  useEffect(() => window.location.assign(address), [address]);

  // Back may revive this page as it was left, rather than load it again.
  useEffect(() => {
    window.addEventListener('pageshow', onClose);
    return () => window.removeEventListener('pageshow', onClose);
  }, [onClose]);

  return null;
}
