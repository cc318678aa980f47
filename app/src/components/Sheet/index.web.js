import {useLayoutEffect, useRef} from 'react';
import {createPortal} from 'react-dom';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, size, space, useIsWide} from '../../styles';
import {useSheetLayer} from './openSheets';
import {Handle, SheetHeader} from './SheetHeader';
import {TOP_GAP, useSheetStyles} from './styles';

const STILL = window.matchMedia('(prefers-reduced-motion: reduce)').matches;
const WHOLE_WINDOW = {
  display: 'flex',
  width: '100%',
  height: '100%',
  maxWidth: 'none',
  maxHeight: 'none',
  padding: 0,
  border: 0,
  overflow: 'hidden',
  background: 'none',
};

export const Sheet = ({visible = true, ...props}) =>
  visible ? <OpenSheet {...props} /> : null;

/** The browser's own: it makes the page inert, and gives the focus back at the end. */
function Dialog({label, onRequestClose, children}) {
  const ref = useRef(null);
  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog.showModal();
    return () => dialog.close();
  }, []);

  function cancel(event) {
    event.preventDefault();
    event.stopPropagation();
    onRequestClose();
  }

  // A second Escape cannot be prevented, but only the owner may close a sheet.
  function reopen({target}) {
    if (target === ref.current) target.showModal();
  }

  return createPortal(
    <dialog
      ref={ref}
      aria-label={label}
      onCancel={cancel}
      onClose={reopen}
      style={WHOLE_WINDOW}>
      {children}
    </dialog>,
    document.body,
  );
}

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
  const sheet = useSheetStyles();
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  useSheetLayer();
  const close = () => locked || onClose();
  const Body = scroll ? ScrollView : View;
  return (
    <Dialog label={title} onRequestClose={close}>
      <View style={[styles.stage, isWide && styles.centred]}>
        <View style={styles.scrim} onClick={close} />
        <View
          style={[
            sheet.surface,
            styles.panel,
            {paddingBottom: insets.bottom},
            (tall || !scroll) && styles.tall,
            isWide && styles.dialog,
          ]}>
          {!isWide && <Handle />}
          <SheetHeader {...{title, onBack, onClose, locked}} />
          <Body
            style={styles.body}
            {...(scroll && {contentContainerStyle: sheet.body, tabIndex: 0})}>
            {children}
          </Body>
          {footer && <View style={sheet.footer}>{footer}</View>}
        </View>
      </View>
    </Dialog>
  );
}

const arrivesFrom = start => ({
  animationKeyframes: [{from: start}],
  animationDuration: STILL ? '0ms' : '220ms',
  animationTimingFunction: 'cubic-bezier(0.2, 0.8, 0.2, 1)',
});

const useStyles = makeStyles(({colors}) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: TOP_GAP,
  },
  centred: {justifyContent: 'center', paddingBottom: TOP_GAP},
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.scrim,
    ...arrivesFrom({opacity: 0}),
  },
  panel: {
    width: '100%',
    maxWidth: size.form,
    flexShrink: 1,
    ...arrivesFrom({transform: 'translateY(48px)'}),
  },
  tall: {flexGrow: 1, maxHeight: 820},
  dialog: {
    maxWidth: size.dialog,
    paddingTop: space.s,
    borderRadius: radius.sheet,
  },
  body: {flexGrow: 1, flexShrink: 1},
}));
