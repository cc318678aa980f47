import {formatAmount} from '@exchange/core/format';
import {AssetCard, Figure, Text} from '../../../components';
import {makeStyles, space} from '../../../styles';

export function Headline({side, asset, amount}) {
  const [digits] = formatAmount(amount, asset).split(' ');
  return (
    <AssetCard asset={asset} style={useStyles().card}>
      <Text variant="label" color="white">
        {side === 'buy' ? 'You get' : 'You sell'}
      </Text>
      <Figure variant="total" color="white" text={digits} tail={` ${asset}`} />
    </AssetCard>
  );
}

const useStyles = makeStyles(() => ({
  card: {
    flexGrow: 1,
    maxHeight: 128,
    justifyContent: 'center',
    paddingVertical: space.m,
  },
}));
