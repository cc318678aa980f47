import {Decimal} from '@exchange/core/money';
import {Icon, Row, Text} from '../../components';
import {usePrint} from '../../hooks/usePrint';
import {space, type} from '../../styles';

/** A gain or a loss with its triangle and sign, so that colour is never the only cue. */
export function Gain({value, currency, variant = 'body', weight = 'semibold'}) {
  const print = usePrint();
  const sign = Decimal(value).comparedTo(0);
  const color = ['loss', 'text', 'gain'][sign + 1];
  return (
    <Row gap={space.xs}>
      {sign !== 0 && (
        <Icon
          name={sign > 0 ? 'triangle' : 'triangle-down'}
          size={Math.round(type[variant].fontSize * 0.64)}
          color={color}
        />
      )}
      <Text {...{variant, weight, color}}>
        {print.amount(value, currency, {signed: true})}
      </Text>
    </Row>
  );
}
