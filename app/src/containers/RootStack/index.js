import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsSignedIn} from '../../store/session';
import {makeStyles, size, space, useIsWide, useTheme} from '../../styles';
import {deleteTemporaryFiles} from '../../utils/device/temporaryFiles';
import {navigationRef} from '../../utils/navigation';
import AppLock from '../AppLock';
import {InFormats} from './InFormats';
import {linkingFor} from './linking';
import {Navigators} from './Navigators';
import {Overlays} from './Overlays';
import {InputProviders, SheetProvider} from './PlatformProviders';
import {SideColumn} from './SideColumn';
import {Rail} from './TabBar';
import {useLanding} from './useLanding';

const documentTitle = {
  formatter: options => `${options?.title ?? 'Home'} · Exchange`,
};

export function RootStack() {
  const styles = useStyles();
  const {dark, colors} = useTheme();
  const isWide = useIsWide();
  const isSignedIn = useSelector(selectIsSignedIn);
  const linking = useMemo(() => linkingFor(isSignedIn), [isSignedIn]);
  const land = useLanding();

  // No photo or statement outlives a restart or a sign-out.
  useEffect(() => {
    deleteTemporaryFiles();
  }, [isSignedIn]);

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
        onReady={land}
        onStateChange={land}>
        <AppLock>
          <SheetProvider>
            <View style={styles.app}>
              {isWide && isSignedIn && <Rail />}
              <View style={styles.stage}>
                <View
                  style={[styles.columns, isWide && isSignedIn && styles.wide]}>
                  <View style={styles.main}>
                    <Navigators isSignedIn={isSignedIn} />
                  </View>
                  {isWide && isSignedIn && (
                    <InFormats>
                      <SideColumn />
                    </InFormats>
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
  main: {flex: 1},
}));
