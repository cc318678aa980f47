import {StyleSheet} from 'react-native';
import {Icon, Row, Text} from '../../../components';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {size, space} from '../../../styles';

const TOO_SMALL = ['below_minimum', 'small_balance'];

/** Every amount starts out too small, which is no mistake yet. */
export const isMistake = problem =>
  Boolean(problem) && !TOO_SMALL.includes(problem.code);

/** Why a form cannot be confirmed. */
export function Complaint({message, align = 'center', style}) {
  useAnnouncement(message);
  return (
    <Row
      role="alert"
      style={style}
      gap={space.xs}
      justify={align === 'center' ? 'center' : undefined}>
      <Icon name="alert-circle" size={size.smallIcon} color="loss" />
      <Text weight="semibold" color="loss" align={align} style={styles.words}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({words: {flexShrink: 1}});
