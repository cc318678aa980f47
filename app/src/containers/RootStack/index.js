import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectUser} from '../../store/session';
import {makeStyles, size, space, useIsWide, useTheme} from '../../styles';
import {goTo, navigationRef} from '../../utils/navigation';
import AppLock from '../AppLock';
import {linking} from './linking';
import {Navigators} from './Navigators';
import {Overlays} from './Overlays';
import {InputProviders, SheetProvider} from './PlatformProviders';
import {SideColumn} from './SideColumn';
import {Rail} from './TabBar';

const documentTitle = {
  formatter: options => `${options?.title ?? 'Home'} · Exchange`,
};

/** Signing up, or in, leads to Verification until the user has passed it. */
function useVerificationAfterSignIn(user, routeName) {
  const wasVisitor = useRef(!user);
  useEffect(() => {
    if (!user) {
      wasVisitor.current = true;
    } else if (wasVisitor.current && routeName === 'Home') {
      wasVisitor.current = false;
      if (user.kycStatus !== 'verified') goTo('Verification');
    }
  }, [user, routeName]);
}

export function RootStack() {
  const styles = useStyles();
  const {dark, colors} = useTheme();
  const isWide = useIsWide();
  const user = useSelector(selectUser);
  const isSignedIn = user !== null;
  const [routeName, setRouteName] = useState();
  const noteRoute = () => setRouteName(navigationRef.getCurrentRoute()?.name);
  useVerificationAfterSignIn(user, routeName);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: colors.backdrop},
    }),
    [dark, colors],
  );

  return (
    <InputProviders>
      <NavigationContainer
        ref={navigationRef}
        {...{linking, theme, documentTitle}}
        onReady={noteRoute}
        onStateChange={noteRoute}>
        <AppLock>
          <SheetProvider>
            <View style={styles.app}>
              {isWide && isSignedIn && <Rail current={routeName} />}
              <View style={styles.stage}>
                <View
                  style={[
                    styles.columns,
                    isWide && (isSignedIn ? styles.wide : styles.visitor),
                  ]}>
                  <View style={styles.main}>
                    <Navigators isSignedIn={isSignedIn} />
                  </View>
                  {isWide && isSignedIn && (
                    <SideColumn isBesideMarkets={routeName === 'Markets'} />
                  )}
                </View>
              </View>
            </View>
            {isSignedIn && <Overlays />}
          </SheetProvider>
        </AppLock>
      </NavigationContainer>
    </InputProviders>
  );
}

const useStyles = makeStyles(({colors}) => ({
  app: {flex: 1, flexDirection: 'row', backgroundColor: colors.backdrop},
  stage: {flex: 1, alignItems: 'center'},
  columns: {flex: 1, width: '100%', flexDirection: 'row', gap: space.gutter},
  wide: {maxWidth: size.widestPage, paddingHorizontal: space.xl},
  visitor: {maxWidth: size.visitorPage},
  main: {flex: 1},
}));
