import {useId} from 'react';
import Svg, {Circle, Defs, Image, Mask, Rect} from 'react-native-svg';
import {STENCILS} from './coinStencils';

/** A coin's mark in any colour. Over white, its stencil lets only the mark through. */
export function CoinGlyph({asset, size, color}) {
  const id = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <Defs>
        <Mask id={id}>
          <Circle cx={16} cy={16} r={14.5} fill="white" />
          <Image href={STENCILS[asset]} width={32} height={32} />
        </Mask>
      </Defs>
      <Rect width={32} height={32} fill={color} mask={`url(#${id})`} />
    </Svg>
  );
}
