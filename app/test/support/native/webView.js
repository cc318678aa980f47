import {act} from '@testing-library/react-native';
import {Platform} from 'react-native';

/** Leads the page to `url`. An app that `isBusy` is too late with its answer on Android. */
export const browseTo = ({props}, url, {isBusy = false} = {}) =>
  act(async () => {
    const isUnasked = isBusy && Platform.OS === 'android';
    if (isUnasked || props.onShouldStartLoadWithRequest({url})) {
      props.onNavigationStateChange?.({url, loading: true});
    }
  });

/** The system ends the page's process, as it may while the user is in another app. */
export const endWebProcess = ({props}) =>
  act(async () =>
    Platform.select({
      ios: props.onContentProcessDidTerminate,
      android: props.onRenderProcessGone,
    })?.({nativeEvent: {}}),
  );
