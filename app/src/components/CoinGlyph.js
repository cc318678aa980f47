import ADA from 'cryptocurrency-icons/128/black/ada.png';
import BCH from 'cryptocurrency-icons/128/black/bch.png';
import BTC from 'cryptocurrency-icons/128/black/btc.png';
import DOGE from 'cryptocurrency-icons/128/black/doge.png';
import ECA from 'cryptocurrency-icons/128/black/eca.png';
import EOS from 'cryptocurrency-icons/128/black/eos.png';
import ETH from 'cryptocurrency-icons/128/black/eth.png';
import LTC from 'cryptocurrency-icons/128/black/ltc.png';
import IOTA from 'cryptocurrency-icons/128/black/miota.png';
import TRX from 'cryptocurrency-icons/128/black/trx.png';
import XRP from 'cryptocurrency-icons/128/black/xrp.png';
import {useId} from 'react';
import Svg, {Circle, Defs, Image, Mask, Rect} from 'react-native-svg';

const STENCILS = {ADA, BCH, BTC, DOGE, ECA, EOS, ETH, IOTA, LTC, TRX, XRP};

export const hasGlyph = asset => asset in STENCILS;

/**
 * A coin's mark in any colour. The pictures are black discs with the mark cut
 * out, so over white they make a mask that lets only the mark through.
 */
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
