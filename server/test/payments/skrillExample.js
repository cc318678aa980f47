// The worked example of a signature in Skrill's documentation.
export const MERCHANT = {merchantId: '4637827', secretWord: 'Answer One'};
export const EXAMPLE = {
  merchant_id: '4637827',
  transaction_id: '5585262',
  mb_amount: '9.99',
  mb_currency: 'EUR',
  status: '2',
  mb_transaction_id: '200234',
  md5sig: 'CF9DCA614656D19772ECAB978A56866D',
};

export const formOf = fields => String(new URLSearchParams(fields));
