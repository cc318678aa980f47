import {ScrollView, View} from 'react-native';
import {makeStyles, space} from '../../styles';

/** A step's content, which scrolls on a short screen, over its fixed buttons. */
export function StepLayout({footer, children}) {
  const styles = useStyles();
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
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
