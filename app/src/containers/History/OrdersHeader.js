import {StyleSheet} from 'react-native';
import {Button, Row, Text} from '../../components';
import {Upcoming} from '../../components/Upcoming';
import {space} from '../../styles';
import {goTo} from '../../utils/navigation';

/** What is upcoming, over the heading of what is past. */
export const OrdersHeader = ({asset}) => (
  <>
    <Upcoming asset={asset} style={styles.upcoming} />
    <Row justify="space-between" wrap style={styles.past}>
      <Text variant="section" heading>
        Past
      </Text>
      <Button
        kind="text"
        icon="file-document-outline"
        label="Tax report"
        onPress={() => goTo('Tax')}
      />
    </Row>
  </>
);

const styles = StyleSheet.create({
  upcoming: {marginTop: space.m, marginBottom: space.xs, gap: 0},
  past: {marginRight: -space.s, marginBottom: -space.s, rowGap: 0},
});
