import {RefreshControl} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {size, useTheme} from '../../styles';

/** Below the caret, for the rest of its field and the message under it. */
const ROOM_FOR_MESSAGE = size.target;

/** A page's scroll view: it keeps the focused field clear of keyboard and footer. */
export function Scroller({
  onRefresh,
  refreshing = false,
  onBar,
  footerHeight,
  ...props
}) {
  const {colors} = useTheme();
  const tintColor = onBar ? colors.onBar : colors.link;
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + ROOM_FOR_MESSAGE}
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

/** Rests on the keyboard, which covers the `gapBelow` between it and the window's edge. */
export const AboveKeyboard = ({gapBelow, onHeight, ...props}) => (
  <KeyboardStickyView
    offset={{opened: gapBelow}}
    onLayout={({nativeEvent}) => onHeight(nativeEvent.layout.height)}
    {...props}
  />
);
