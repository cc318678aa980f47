import {StyleSheet, View} from 'react-native';
import {Row, Text} from '../../../components';
import {radius, space, useTextScale} from '../../../styles';
import {Complaint} from '../Form/Complaint';
import {FieldCard} from '../Form/FieldCard';

const LEAST_ROOM_FOR_FIGURE = 140;

/** One side of a conversion: a figure and its coin, over its worth and the holding. */
export function CoinCard({
  label,
  figure,
  choice,
  worth,
  complaint,
  children,
  ...card
}) {
  const flexBasis = LEAST_ROOM_FOR_FIGURE * useTextScale();
  return (
    <FieldCard {...card} style={[styles.card, card.style]}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Row wrap style={styles.line}>
        <View style={[styles.figure, {flexBasis}]}>{figure}</View>
        {choice}
      </Row>
      <Row wrap justify="space-between" style={styles.line}>
        <Text variant="small" color="muted">
          {worth}
        </Text>
        {children}
      </Row>
      {complaint && <Complaint message={complaint} style={styles.complaint} />}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.m,
    paddingHorizontal: space.l,
    borderRadius: radius.page,
  },
  // It stays clear of the button between the cards.
  complaint: {marginBottom: space.m},
  line: {rowGap: 0},
  figure: {flexGrow: 1},
});
