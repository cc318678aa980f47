import {ScrollView, View} from 'react-native';

/** Browsers have their own reload, and make room for the keyboard themselves. */
export const Scroller = ({style, contentContainerStyle, children}) => (
  <ScrollView tabIndex={0} {...{style, contentContainerStyle}}>
    {children}
  </ScrollView>
);

export const AboveKeyboard = ({style, children}) => (
  <View style={style}>{children}</View>
);
