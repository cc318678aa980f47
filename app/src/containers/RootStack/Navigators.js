import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createStackNavigator} from '@react-navigation/stack';
import {Screen} from '../../components';
import {useIsWide} from '../../styles';
import {Boundary} from './Boundary';
import {PUBLIC, SIGNED_IN, SIGNED_OUT, TABS} from './routes';
import {Scene} from './Scene';
import {TabBar} from './TabBar';

const Root = createStackNavigator();
const Tab = createBottomTabNavigator();

const screenLayout = ({options, children}) => (
  <Scene>
    <Boundary
      frame={content => <Screen title={options.title}>{content}</Screen>}>
      {children}
    </Boundary>
  </Scene>
);

const screensOf = (Navigator, routes, navigationKey) =>
  Object.entries(routes).map(([name, {title, component, stayOpen}]) => (
    <Navigator.Screen
      key={name}
      name={name}
      component={component}
      options={{title}}
      layout={screenLayout}
      navigationKey={stayOpen ? undefined : navigationKey}
    />
  ));

function Tabs() {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{headerShown: false}}
      tabBar={({state}) =>
        !isWide && <TabBar current={state.routes[state.index].name} />
      }>
      {screensOf(Tab, TABS)}
    </Tab.Navigator>
  );
}

/** One branch for visitors and one for users; the first screen of each is its start. */
export function Navigators({isSignedIn}) {
  return (
    <Root.Navigator screenOptions={{headerShown: false, cardStyle: {flex: 1}}}>
      {isSignedIn && <Root.Screen name="Tabs" component={Tabs} />}
      {screensOf(Root, isSignedIn ? SIGNED_IN : SIGNED_OUT)}
      {screensOf(Root, PUBLIC, isSignedIn ? 'user' : 'visitor')}
    </Root.Navigator>
  );
}
