import {screen, waitFor} from '@testing-library/react-native';

export const expectTotal = text =>
  waitFor(() => expect(screen.getByTestId('total')).toHaveTextContent(text));

export const sees = name => screen.findByRole('button', {name});

export async function buyElsewhere({api}, pair, amount) {
  const quote = {pair, side: 'buy', amount, payMethod: 'balance'};
  const {token} = await api.post('/quotes', quote);
  await api.post('/orders', {quoteToken: token});
}
