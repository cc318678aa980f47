import {
  TabRouter,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import {startTransition, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {buildStyles, useTheme} from '../../styles';

const SETTLING_MS = 1000;

/** The library's tabs switch `pointerEvents`, which makes a browser restyle both screens. */
function TabNavigator({tabBar, ...options}) {
  const theme = useTheme();
  const {state, descriptors, NavigationContent} = useNavigationBuilder(
    TabRouter,
    options,
  );
  const current = state.routes[state.index].name;
  const [built, setBuilt] = useState({[current]: true});
  if (!built[current]) setBuilt({...built, [current]: true});

  // Once the first screen has settled, prepare for the likeliest taps: Buy and Markets.
  useEffect(() => {
    const timer = setTimeout(() => {
      buildStyles(theme);
      startTransition(() => setBuilt(names => ({...names, Markets: true})));
    }, SETTLING_MS);
    return () => clearTimeout(timer);
  }, [theme]);

  return (
    <NavigationContent>
      <View style={styles.screens}>
        {state.routes
          .filter(({name}) => built[name])
          .map(({key, name}) => (
            <View
              key={key}
              aria-hidden={name !== current}
              style={[
                StyleSheet.absoluteFill,
                name !== current && styles.behind,
              ]}>
              {descriptors[key].render()}
            </View>
          ))}
      </View>
      {tabBar({state})}
    </NavigationContent>
  );
}

export const Tab = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({screens: {flex: 1}, behind: {zIndex: -1}});
