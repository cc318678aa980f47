import {View} from 'react-native';
import {makeVariants} from '../styles';
import {STENCILS} from './coinStencils';

const DISC = 'radial-gradient(closest-side, black 90%, transparent 91%)';

const markOf = makeVariants(asset => ({
  mask: `${DISC} subtract, url("${STENCILS[asset]}") center / contain`,
}));

/** A disc less the stencil leaves the mark, in one element where SVG takes six. */
export const CoinGlyph = ({asset, size, color}) => (
  <View
    style={[markOf(asset), {width: size, height: size, backgroundColor: color}]}
  />
);
