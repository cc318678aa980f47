import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {makeStyles, space} from '../../styles';

/**
 * A step's content, which scrolls on a short screen, over its fixed buttons.
 * `keepInView` is the `{y, height}` of a child that the footer must not cover.
 */
export function StepLayout({footer, isRuled, keepInView, children}) {
  const styles = useStyles();
  const scroller = useRef(null);
  const [room, setRoom] = useState(0);
  const {y, height} = keepInView ?? {};
  useEffect(() => {
    if (y === undefined || room === 0) return;
    const least = y + height + space.s - room;
    scroller.current.scrollTo({y: Math.max(0, Math.min(y, least))});
  }, [y, height, room]);

  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={
          keepInView !== undefined
            ? ({nativeEvent}) => setRoom(nativeEvent.layout.height)
            : undefined
        }
        style={styles.scroller}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={[styles.footer, isRuled && styles.ruled]}>{footer}</View>
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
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
  ruled: {borderTopWidth: 1, borderColor: colors.hairline},
}));
