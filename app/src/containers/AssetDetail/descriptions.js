export const THINLY_TRADED = ['ECA', 'XD', 'GRN'];

export const DESCRIPTIONS = {
  BTC: 'The first cryptocurrency, running since 2009. No company or state issues it, and there will never be more than 21 million. Its price can move sharply.',
  BCH: 'Split from Bitcoin in 2017 to fit more payments into each block. It has the same limit of 21 million, but it is a separate coin on a separate network, with far fewer miners.',
  ETH: 'The coin of Ethereum, a network that has run programs and other tokens since 2015. Every transaction there is paid for in it. Since 2022 the network has been secured by staking, not mining. The supply has no fixed limit.',
  XRP: 'The coin of the XRP Ledger, which has settled payments in seconds since 2012. All 100 billion were made at the start, and the company Ripple holds a large share. A transfer to an exchange usually needs a destination tag.',
  TRX: 'The coin of Tron, which has had a network of its own since 2018 and is widely used to move dollar stablecoins. Holders elect the 27 operators that make its blocks, so control rests with few hands.',
  IOTA: 'Began in 2015 as a ledger for connected devices. In 2025 it moved to a new network with staking and programs, which changed the form of its addresses: older ones no longer work.',
  DOGE: 'Started as a joke in 2013, from code related to Litecoin’s. About five billion new coins are mined each year, without limit. Its price has often followed social media.',
  ECA: 'A small coin for payments, started in 2017. The last work on its software that we know of dates from 2020. It is not Electra Protocol (XEP), a separate network begun in 2021: neither can be sent to the other.',
  XD: 'A token on Ethereum, earlier traded as SCRL. It has no network of its own, and little is published about it today. More than one token uses its name, so check which you hold before you send any.',
  LTC: 'Made from Bitcoin’s code in 2011 and meant for everyday payments. A block comes about every two and a half minutes, and there will never be more than 84 million.',
  GRN: 'A small token that began on a network of its own. Its makers announced a move to Ethereum in 2021, and little about it since then can be checked.',
  ADA: 'The coin of Cardano, a network for payments and programs that has run since 2017. Holders secure it by staking. There will never be more than 45 billion.',
  EOS: 'The coin of a network for programs that started in 2018. In 2025 the network became Vaulta, whose token, A, is a separate one. Here EOS can be held, deposited and withdrawn, but not bought or sold.',
};
