import {Amount, AssetCard, Figure, Text} from '../../../components';
import {makeStyles, space} from '../../../styles';

export function Headline({side, asset, amount}) {
  return (
    <AssetCard asset={asset} style={useStyles().card}>
      <Text variant="label" color="white">
        {side === 'buy' ? 'You get' : 'You sell'}
      </Text>
      <Amount unhidden value={amount} asset={asset}>
        {text => (
          <Figure
            variant="total"
            color="white"
            text={text.split(' ')[0]}
            tail={` ${asset}`}
          />
        )}
      </Amount>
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
