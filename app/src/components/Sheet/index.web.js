import {useEffect, useState} from 'react';
import {Modal, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, size, space, useIsWide} from '../../styles';
import {SheetHeader} from './SheetHeader';
import {TOP_GAP, useSheetStyles} from './styles';

const STILL = window.matchMedia('(prefers-reduced-motion: reduce)').matches;

/** In a browser the sheet is a dialog: it holds the focus, and Escape closes it. */
export const Sheet = ({visible = true, ...props}) =>
  visible ? <OpenSheet {...props} /> : null;

/** Modal notes the focus too late when a field in the sheet takes it at once. */
function useFocusReturn() {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => queueMicrotask(() => opener.focus()), [opener]);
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
  useFocusReturn();
  const sheet = useSheetStyles();
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const close = () => locked || onClose();
  const Body = scroll ? ScrollView : View;
  return (
    <Modal transparent aria-label={title} onRequestClose={close}>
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
          {!isWide && <View style={sheet.handle} />}
          <SheetHeader {...{title, onBack, onClose, locked}} />
          <Body
            style={styles.body}
            {...(scroll && {contentContainerStyle: sheet.body, tabIndex: 0})}>
            {children}
          </Body>
          {footer && <View style={sheet.footer}>{footer}</View>}
        </View>
      </View>
    </Modal>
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
    paddingTop: space.s,
    ...arrivesFrom({transform: 'translateY(48px)'}),
  },
  tall: {flexGrow: 1, maxHeight: 820},
  dialog: {maxWidth: size.dialog, borderRadius: radius.sheet},
  body: {flexGrow: 1, flexShrink: 1},
}));
