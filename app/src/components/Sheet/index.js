import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useCallback, useEffect, useRef} from 'react';
import {BackHandler, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SheetHeader} from './SheetHeader';
import {TOP_GAP, useSheetStyles} from './styles';

const FULL_HEIGHT = ['100%'];

/**
 * A bottom sheet. A `tall` one keeps its height and its footer in place; others
 * fit their content. `locked` stops it closing while a request runs.
 */
export const Sheet = ({visible = true, ...props}) =>
  visible ? <OpenSheet {...props} /> : null;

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
  const modal = useRef(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    modal.current.present();
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!locked) (onBack ?? onClose)();
      return true;
    });
    return () => listener.remove();
  }, [locked, onBack, onClose]);

  const backdrop = useCallback(
    props => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={locked ? 'none' : 'close'}
      />
    ),
    [locked],
  );

  const fitsContent = scroll && !tall;
  const Body = scroll ? BottomSheetScrollView : View;
  const frame = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[!fitsContent && styles.fill, {paddingBottom: insets.bottom}]}>
      <SheetHeader {...{title, onBack, onClose, locked}} />
      {!fitsContent ? (
        <Body
          style={styles.fill}
          contentContainerStyle={styles.body}
          keyboardShouldPersistTaps="handled">
          {children}
        </Body>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + TOP_GAP}
      snapPoints={fitsContent ? undefined : FULL_HEIGHT}
      enableDynamicSizing={fitsContent}
      enablePanDownToClose={!locked}
      enableContentPanningGesture={scroll}
      keyboardBlurBehavior="restore"
      backdropComponent={backdrop}
      backgroundStyle={styles.surface}
      handleIndicatorStyle={styles.handle}
      // It also reports the dismissal that follows being unmounted.
      onDismiss={() => isMounted.current && onClose()}>
      {fitsContent ? (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {frame}
        </BottomSheetScrollView>
      ) : (
        frame
      )}
    </BottomSheetModal>
  );
}
