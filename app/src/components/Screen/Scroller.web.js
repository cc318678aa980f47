import {ScrollView, View} from 'react-native';

/** Browsers have their own reload, and make room for the keyboard themselves. */
export const Scroller = ({
  style,
  contentContainerStyle,
  onScroll,
  children,
}) => (
  <ScrollView
    tabIndex={0}
    scrollEventThrottle={100}
    {...{style, contentContainerStyle, onScroll}}>
    {children}
  </ScrollView>
);

export const AboveKeyboard = ({style, children}) => (
  <View style={style}>{children}</View>
);
