import {METHOD_NAMES} from '@exchange/core/pricing';
import {useState} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {ErrorState, Sheet} from '..';
import WebPage from '../WebPage';
import {checkoutAddress} from './checkoutAddress';

const RETURN_PAGE = /^https?:\/\/[^/]+\/app\/payment\//;
const NOT_LOADED = {
  message:
    'The payment page did not load. Check your connection and try again.',
};

/**
 * The provider's hosted page, open for as long as this is mounted. `onClose`
 * says nothing about the outcome: only the server knows whether money arrived.
 */
export function PaymentSheet({payment, method, onClose}) {
  const [hasFailed, setHasFailed] = useState(false);
  // The sheet makes room only for fields of its own, not for those of a web page.
  const keyboardHeight = useKeyboardState(({isVisible, height}) =>
    isVisible ? height : 0,
  );
  const title =
    method === 'card' ? 'Pay by card' : `Pay with ${METHOD_NAMES[method]}`;

  // Any other address may load, since 3-D Secure leads to the user's bank.
  function shouldLoad(url) {
    if (!RETURN_PAGE.test(url)) return true;
    onClose();
    return false;
  }

  return (
    <Sheet visible tall scroll={false} title={title} onClose={onClose}>
      {hasFailed ? (
        <ErrorState error={NOT_LOADED} onRetry={() => setHasFailed(false)} />
      ) : (
        <WebPage
          url={checkoutAddress(payment)}
          title="Payment page"
          shouldLoad={shouldLoad}
          onError={() => setHasFailed(true)}
        />
      )}
      <View style={{height: keyboardHeight}} />
    </Sheet>
  );
}
