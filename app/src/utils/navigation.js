import {createNavigationContainerRef} from '@react-navigation/native';

export const TAB_NAMES = ['Home', 'Markets', 'History', 'Alerts', 'Account'];

export const navigationRef = createNavigationContainerRef();

/** Opens any screen from anywhere. Going to a tab closes what lies over it. */
export function goTo(name, params) {
  if (TAB_NAMES.includes(name)) {
    navigationRef.navigate('Tabs', {screen: name, params}, {pop: true});
  } else {
    navigationRef.navigate(name, params, {pop: true});
  }
}

export const showPair = pair => goTo('AssetDetail', {pair});

/** Tells a visitor why an account is needed: `to` 'buy', 'sell', 'alert' or 'favourite'. */
export const askToSignUp = (to, asset) => goTo('SignUp', {to, asset});

/** Closes everything but the first screen: Home, or Welcome for a visitor. */
export function goToStart() {
  const [name] = navigationRef.getRootState().routeNames;
  navigationRef.resetRoot({routes: [{name}]});
}

/** Goes back, or to the first screen if this one was opened by its address. */
export const goBack = () =>
  navigationRef.canGoBack() ? navigationRef.goBack() : goToStart();
