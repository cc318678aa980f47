import {RefreshControl} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {size, useTheme} from '../../styles';

/** A page's scroll view: it keeps the focused field clear of keyboard and footer. */
export function Scroller({onRefresh, refreshing = false, onBar, ...props}) {
  const {colors} = useTheme();
  const tintColor = onBar ? colors.onBar : colors.link;
  return (
    <KeyboardAwareScrollView
      bottomOffset={size.button * 2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        onRefresh && (
          <RefreshControl
            {...{onRefresh, refreshing, tintColor}}
            colors={[colors.primary]}
          />
        )
      }
      {...props}
    />
  );
}

export {KeyboardStickyView as AboveKeyboard} from 'react-native-keyboard-controller';
