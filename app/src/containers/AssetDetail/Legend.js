import {memo} from 'react';
import {Chip, Row, Text} from '../../components';
import {space} from '../../styles';
import {SideBadge} from './PriceChart/SideBadge';

const NAMES = {buy: 'You bought', sell: 'You sold'};

/** What the markers mean, and the button that puts a target on the chart. */
export const Legend = memo(function Legend({hasTrades, onAddTarget}) {
  return (
    <Row wrap justify={hasTrades ? 'space-between' : 'flex-end'}>
      {hasTrades && (
        <Row wrap gap={space.m}>
          {Object.entries(NAMES).map(([side, name]) => (
            <Row key={side} gap={space.xs}>
              <SideBadge side={side} />
              <Text variant="small" color="muted">
                {name}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      {onAddTarget && (
        <Chip icon="crosshairs" label="Set a target" onPress={onAddTarget} />
      )}
    </Row>
  );
});
