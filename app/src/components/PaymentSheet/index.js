import {METHOD_NAMES} from '@exchange/core/pricing';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Sheet} from '..';
import WebPage from '../WebPage';
import {checkoutAddress} from './checkoutAddress';

// Any other address may load, since 3-D Secure leads to the user's bank.
const RETURN_PAGE = /^https?:\/\/[^/]+\/app\/payment\//;
const ADVICE_IF_STOPPED =
  'If you have approved the payment, close this to see its result. If not, open the page again.';

/**
 * The provider's hosted page, open for as long as this is mounted. `onClose`
 * says nothing about the outcome: only the server knows whether money arrived.
 */
export function PaymentSheet({payment, method, onClose}) {
  // The sheet makes room only for fields of its own, not for those of a web page.
  const keyboardHeight = useKeyboardState(({isVisible, height}) =>
    isVisible ? height : 0,
  );
  const title =
    method === 'card' ? 'Pay by card' : `Pay with ${METHOD_NAMES[method]}`;

  return (
    <Sheet visible tall scroll={false} title={title} onClose={onClose}>
      <WebPage
        url={checkoutAddress(payment)}
        title="Payment page"
        exit={RETURN_PAGE}
        onExit={onClose}
        adviceIfStopped={ADVICE_IF_STOPPED}
      />
      <View style={{height: keyboardHeight}} />
    </Sheet>
  );
}
