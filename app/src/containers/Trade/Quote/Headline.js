import {isFiat} from '@exchange/core/assets';
import {Amount, AssetCard, Figure, Text} from '../../../components';
import {makeStyles, space} from '../../../styles';

/** An amount of `unit`, on a card in the asset's colour. */
export function Headline({label, asset, amount, unit = asset}) {
  return (
    <AssetCard asset={asset} style={useStyles().card}>
      <Text variant="label" color="white">
        {label}
      </Text>
      <Amount unhidden value={amount} asset={unit}>
        {text => (
          <Figure
            variant="total"
            color="white"
            text={text.replace(` ${unit}`, '')}
            tail={isFiat(unit) ? '' : ` ${unit}`}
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
