import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

// A detached list measures its rows as zero high, and then draws thousands of them.
export const DETACHES_COVERED_SCREENS = false;

/**
 * A covered screen stays in the page, where the Tab key must not reach it. The
 * browser keeps its layout for when it returns.
 */
export const Scene = ({children}) => (
  <View style={[styles.scene, !useIsFocused() && styles.covered]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  // Inherited, the navigator's changes of `pointerEvents` would restyle every element.
  scene: {flex: 1, pointerEvents: 'auto', contain: 'strict'},
  covered: {contentVisibility: 'hidden'},
});
