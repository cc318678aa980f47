import {View} from 'react-native';
import {SheetScroller} from '../../components/Sheet/SheetScroller';
import {makeStyles, space} from '../../styles';

/** A step's content, which scrolls on a short screen, over its fixed buttons. */
export function StepLayout({footer, children}) {
  const styles = useStyles();
  return (
    <>
      <SheetScroller
        style={styles.scroller}
        contentContainerStyle={styles.content}>
        {children}
      </SheetScroller>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

const useStyles = makeStyles(() => ({
  scroller: {flexGrow: 1, flexShrink: 1},
  content: {
    flexGrow: 1,
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.s,
  },
  footer: {
    gap: 6,
    padding: space.l,
    paddingTop: space.s,
    paddingBottom: space.m,
  },
}));
