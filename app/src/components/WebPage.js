import {useState} from 'react';
import {WebView} from 'react-native-webview';
import {SERVER_URL} from '../../env';
import {ErrorState} from './states';

// 3-D Secure draws frames from inline HTML. Any other scheme is offered to the system.
const ORIGINS = ['http://*', 'https://*', 'about:srcdoc'];

/**
 * A hosted page inside the app. Reaching an address that matches `exit` calls
 * `onExit`. `adviceIfStopped` is for when the system ends the page's process.
 */
export default function WebPage({url, title, exit, onExit, adviceIfStopped}) {
  const [failure, setFailure] = useState();
  const name = title.toLowerCase();

  function staysAt(page) {
    if (!exit?.test(page.url)) return true;
    onExit();
    return false;
  }

  const showNotLoaded = () =>
    setFailure({
      error: {
        message: `The ${name} did not load. Check your connection and try again.`,
      },
    });
  const showStopped = () =>
    setFailure({
      title: `Your phone closed the ${name}`,
      error: {message: adviceIfStopped},
    });

  // A view whose process has gone cannot be used again, so Retry makes a new one.
  if (failure) return <ErrorState {...failure} onRetry={() => setFailure()} />;
  return (
    <WebView
      accessibilityLabel={title}
      source={{uri: url.startsWith('/') ? SERVER_URL + url : url}}
      originWhitelist={ORIGINS}
      startInLoadingState
      nestedScrollEnabled
      onShouldStartLoadWithRequest={staysAt}
      // Android waits only 250 ms for that answer, and then loads the page anyway.
      onNavigationStateChange={staysAt}
      onError={showNotLoaded}
      onContentProcessDidTerminate={showStopped}
      onRenderProcessGone={showStopped}
    />
  );
}
