import {createStackNavigator} from '@react-navigation/stack';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import {Screen} from '../../components';
import {Boundary} from '../../components/Boundary';
import {selectIsSignedIn} from '../../store/session';
import {useIsWide} from '../../styles';
import {InFormats} from './InFormats';
import {PUBLIC, SIGNED_IN, SIGNED_OUT, TABS} from './routes';
import {DETACHES_COVERED_SCREENS, Scene} from './Scene';
import {Tab} from './Tab';
import {TabBar} from './TabBar';
import {useReducedMotion} from './useReducedMotion';
import {VisitorFrame} from './VisitorFrame';

const Root = createStackNavigator();

const SLIDING = {headerShown: false, cardStyle: {flex: 1}};
const STILL = {...SLIDING, animation: 'none'};

const screenLayout = ({route, options, children}) => (
  <Scene>
    <Boundary
      frame={content => <Screen title={options.title}>{content}</Screen>}>
      {/* Settings follows by itself, and must keep its place meanwhile. */}
      {route.name === 'Settings' ? children : <InFormats>{children}</InFormats>}
    </Boundary>
  </Scene>
);

/** The stack keeps a screen while it slides away, but a user's must go at sign-out. */
function UsersOnly({children}) {
  return useSelector(selectIsSignedIn) ? children : null;
}

const userLayout = props => <UsersOnly>{screenLayout(props)}</UsersOnly>;

const openLayout = props => (
  <VisitorFrame name={props.route.name}>{screenLayout(props)}</VisitorFrame>
);

const screensOf = (
  Navigator,
  routes,
  {layout = openLayout, navigationKey} = {},
) =>
  Object.entries(routes).map(([name, {title, component, stayOpen}]) => (
    <Navigator.Screen
      key={name}
      name={name}
      component={component}
      options={{title}}
      layout={layout}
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
      {screensOf(Tab, TABS, {layout: userLayout})}
    </Tab.Navigator>
  );
}

/** One branch for visitors and one for users; the first screen of each is its start. */
export const Navigators = memo(function Navigators({isSignedIn}) {
  const isStill = useReducedMotion();
  return (
    <Root.Navigator
      detachInactiveScreens={DETACHES_COVERED_SCREENS}
      screenOptions={isStill ? STILL : SLIDING}>
      {isSignedIn && <Root.Screen name="Tabs" component={Tabs} />}
      {isSignedIn
        ? screensOf(Root, SIGNED_IN, {layout: userLayout})
        : screensOf(Root, SIGNED_OUT)}
      {screensOf(Root, PUBLIC, {
        navigationKey: isSignedIn ? 'user' : 'visitor',
      })}
    </Root.Navigator>
  );
});
