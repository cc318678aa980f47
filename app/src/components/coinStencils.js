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

/** Black discs with each coin's mark cut out. */
export const STENCILS = {
  ADA,
  BCH,
  BTC,
  DOGE,
  ECA,
  EOS,
  ETH,
  IOTA,
  LTC,
  TRX,
  XRP,
};

export const hasGlyph = asset => asset in STENCILS;
