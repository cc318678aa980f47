import {View} from 'react-native';
import {makeStyles, radius, space} from '../styles';
import {AssetIcon} from './AssetIcon';
import {IconDisc} from './Icon';

const BADGE_SIZE = 18;

/** An asset's disc, marked as bought by a plan. */
export function PlanIcon({asset}) {
  return (
    <View>
      <AssetIcon asset={asset} />
      <View style={useStyles().badge}>
        <IconDisc
          name="repeat"
          size={BADGE_SIZE}
          fill="primary"
          color="onPrimary"
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -space.xs,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radius.pill,
  },
}));
