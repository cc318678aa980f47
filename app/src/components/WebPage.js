import {WebView} from 'react-native-webview';
import {SERVER_URL} from '../../env';

// 3-D Secure draws frames from inline HTML. Any other scheme is offered to the system.
const ORIGINS = ['http://*', 'https://*', 'about:srcdoc'];

/** A hosted page inside the app. `shouldLoad` sees each address first, and may refuse it. */
export default function WebPage({
  url,
  title,
  shouldLoad = () => true,
  onError,
}) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{uri: url.startsWith('/') ? SERVER_URL + url : url}}
      originWhitelist={ORIGINS}
      startInLoadingState
      nestedScrollEnabled
      onShouldStartLoadWithRequest={request => shouldLoad(request.url)}
      onError={onError}
    />
  );
}
