import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useCallback, useEffect, useLayoutEffect} from 'react';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import Animated, {FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStableCallback} from '../../hooks/useStableCallback';
import {Boundary} from '../Boundary';
import {useSheetLayer} from './openSheets';
import {Handle, SheetHeader} from './SheetHeader';
import {TOP_GAP, useSheetStyles} from './styles';

const FULL_HEIGHT = ['100%'];
const LEAVING = FadeOut.duration(150);

/**
 * A bottom sheet. A `tall` one keeps its height and its footer in place; others
 * fit their content. `locked` stops it closing while a request runs.
 *
 * It is on screen exactly as long as it is mounted. The library's modal is not:
 * one that is unmounted before it starts to open stays up, with no owner.
 */
export const Sheet = ({visible = true, ...props}) =>
  visible ? (
    <Portal>
      <GuardedSheet {...props} />
    </Portal>
  ) : null;

/** The portal lies outside its screen's boundary. A failed sheet can still be closed. */
function GuardedSheet(props) {
  const {title, onClose} = props;
  return (
    <Boundary
      frame={content => <OpenSheet {...{title, onClose}}>{content}</OpenSheet>}>
      <OpenSheet {...props} />
    </Boundary>
  );
}

/** Listeners are asked last first, so adding this one only once keeps sheets in order. */
function useBackButton(handler) {
  const onPress = useStableCallback(handler);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => listener.remove();
  }, [onPress]);
}

const Surface = ({style}) => (
  <View style={[style, useSheetStyles().surface]} pointerEvents="none" />
);

function OpenSheet({
  title,
  onClose,
  onBack,
  footer,
  locked,
  tall,
  scroll = true,
  children,
}) {
  const styles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const {isCovered} = useSheetLayer();
  const close = useStableCallback(() => locked || onClose());
  const goBack = () => locked || (onBack ?? onClose)();
  useBackButton(goBack);
  // The sheet makes room only for its own fields' keyboard. This runs before one takes the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  const backdrop = useCallback(
    props => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        // The sheet stays at its one stop: closing it is for its owner to do.
        pressBehavior={0}
        onPress={close}
      />
    ),
    [close],
  );

  const fitsContent = scroll && !tall;
  const frame = body => (
    <View style={[!fitsContent && styles.fill, {paddingBottom: insets.bottom}]}>
      <SheetHeader {...{title, onBack, onClose, locked}} />
      {body}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );

  function content() {
    if (!scroll) return frame(<View style={styles.fill}>{children}</View>);
    if (tall) {
      return frame(
        <Scroller style={styles.fill} contentContainerStyle={styles.body}>
          {children}
        </Scroller>,
      );
    }
    // The library takes the sheet's height from its scroller, so all is inside.
    return (
      <Scroller>{frame(<View style={styles.body}>{children}</View>)}</Scroller>
    );
  }

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-hidden={isCovered}
      onAccessibilityEscape={goBack}
      exiting={LEAVING}
      style={StyleSheet.absoluteFill}>
      <BottomSheet
        accessible={false}
        topInset={insets.top + TOP_GAP}
        snapPoints={fitsContent ? undefined : FULL_HEIGHT}
        enableDynamicSizing={fitsContent}
        enablePanDownToClose={!locked}
        enableContentPanningGesture={scroll}
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        backdropComponent={backdrop}
        backgroundComponent={Surface}
        handleComponent={Handle}
        onClose={onClose}>
        {content()}
      </BottomSheet>
    </Animated.View>
  );
}

const Scroller = props => (
  <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...props} />
);
