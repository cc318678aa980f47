import {useEffect, useState} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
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
  return (
    <ThemeProvider theme={themes[scheme === 'system' ? system : scheme]}>
      <StatusBar barStyle="light-content" />
      {isStarted && <RootStack />}
    </ThemeProvider>
  );
}
