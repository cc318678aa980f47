import {Decimal} from '@exchange/core/money';

const isTrade = ({sent, received}) => Boolean(sent && received);

// Koinly asks for a decimal point in every amount.
const withPoint = amount => (amount.includes('.') ? amount : `${amount}.0`);

/** Koinly reads a fee only on a trade. A transfer's it finds as what was sent less what arrived. */
function withFeeInSent({sent, fee, ...rest}) {
  const amount = Decimal(sent.amount).plus(fee.amount).toFixed();
  const value = sent.value && Decimal(sent.value).plus(fee.value).toFixed(2);
  const words = `${rest.words}, including a fee of ${fee.amount} ${fee.asset}`;
  return {...rest, words, sent: {...sent, amount, value}};
}

/** Koinly's universal template. */
const koinly = currency => ({
  columns: [
    'Date',
    'Sent Amount',
    'Sent Currency',
    'Received Amount',
    'Received Currency',
    'Fee Amount',
    'Fee Currency',
    'Net Worth Amount',
    'Net Worth Currency',
    'Label',
    'Description',
    'TxHash',
  ],
  lineOf(given) {
    const {time, sent, received, fee, words, reference, txHash} =
      given.fee && !isTrade(given) ? withFeeInSent(given) : given;
    const {value} = received ?? sent;
    return [
      time.toISOString().slice(0, 19).replace('T', ' '),
      ...[sent, received, fee].flatMap(part => [
        part && withPoint(part.amount),
        part?.asset,
      ]),
      value,
      value && currency,
      '',
      `${words} (${reference})`,
      txHash,
    ];
  },
});

/** BittyTax's transaction records. They have no column for a hash, and no value for a transfer. */
const bittytax = currency => ({
  columns: [
    'Type',
    ...['Buy', 'Sell', 'Fee'].flatMap(side => [
      `${side} Quantity`,
      `${side} Asset`,
      `${side} Value in ${currency}`,
    ]),
    'Wallet',
    'Timestamp',
    'Note',
  ],
  lineOf(transaction) {
    const {time, sent, received, fee, words, reference, txHash} = transaction;
    const cellsOf = (part, isValued = isTrade(transaction)) => [
      part?.amount,
      part?.asset,
      isValued ? part?.value : '',
    ];
    const transfer = sent ? 'Withdrawal' : 'Deposit';
    return [
      isTrade(transaction) ? 'Trade' : transfer,
      ...cellsOf(received),
      ...cellsOf(sent),
      ...cellsOf(fee, true),
      'Exchange',
      time.toISOString().replace('Z', ' UTC'),
      `${words} (${reference})${txHash ? `, transaction ${txHash}` : ''}`,
    ];
  },
});

export const FORMATS = {koinly, bittytax};
