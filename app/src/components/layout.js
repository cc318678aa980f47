import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {makeStyles, makeVariants, radius, space, useIsWide} from '../styles';
import {Text} from './Text';

const rowStyle = makeVariants((gap, justifyContent, alignItems, wrap) => ({
  flexDirection: 'row',
  flexWrap: wrap ? 'wrap' : 'nowrap',
  justifyContent,
  alignItems,
  rowGap: gap,
  columnGap: gap,
}));
const stackStyle = makeVariants(gap => ({gap}));

export function Row({
  gap = space.s,
  justify,
  align = 'center',
  wrap,
  style,
  ...props
}) {
  const layout = rowStyle(gap, justify, align, wrap);
  return <View style={[layout, style]} {...props} />;
}

export const Stack = ({gap = space.m, style, ...props}) => (
  <View style={[stackStyle(gap), style]} {...props} />
);

export function Divider({style}) {
  return <View style={[useStyles().divider, style]} />;
}

/** A short list with a hairline between its rows. */
export const Divided = ({children}) => (
  <View>
    {Children.toArray(children).map((child, at) => (
      <Fragment key={child.key}>
        {at > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </View>
);

export function Card({style, ...props}) {
  return <View style={[useStyles().card, style]} {...props} />;
}

/** A titled part of a page. On a wide screen it is a card of its own. */
export function Section({title, aside, children, style}) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={[styles.section, isWide && styles.wideSection, style]}>
      {title !== undefined && (
        <Row justify="space-between" wrap>
          <Text variant="section" heading>
            {title}
          </Text>
          {typeof aside === 'string' ? (
            <Text color="muted">{aside}</Text>
          ) : (
            aside
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => {
  const outlined = {
    padding: space.l,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  };
  return {
    divider: {height: 1, backgroundColor: colors.hairline},
    card: {...outlined, borderRadius: radius.field},
    section: {gap: space.s},
    wideSection: {...outlined, borderRadius: radius.card},
  };
});
