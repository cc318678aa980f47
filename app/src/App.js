import {useEffect, useState} from 'react';
import {StatusBar, View, useColorScheme} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Provider, useSelector} from 'react-redux';
import {RootStack} from './containers/RootStack';
import {rootSaga} from './sagas';
import {createStore} from './store';
import {selectIsStarted} from './store/session';
import {selectPreferences} from './store/preferences';
import {themes} from './styles';

export default function App() {
  const [store] = useState(createStore);

  useEffect(() => {
    const work = store.runSaga(rootSaga);
    return () => work.cancel();
  }, [store]);

  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <Themed />
      </SafeAreaProvider>
    </Provider>
  );
}

function Themed() {
  const isStarted = useSelector(selectIsStarted);
  const {scheme} = useSelector(selectPreferences);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[scheme === 'system' ? system : scheme];
  // A phone on its side has its notch here. Each screen sees to the top and the bottom.
  const {left, right} = useSafeAreaInsets();
  const frame = {
    flex: 1,
    paddingLeft: left,
    paddingRight: right,
    backgroundColor: theme.colors.bar,
  };
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle="light-content" />
      {isStarted && (
        <View style={frame}>
          <RootStack />
        </View>
      )}
    </ThemeProvider>
  );
}
