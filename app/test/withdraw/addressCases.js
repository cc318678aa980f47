import {parseAddress} from '@exchange/core/addresses';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {phone} from '../support';
import {fill, tap} from '../support/screen';
import {BITCOIN, RIPPLE, field, openWithdraw} from './steps';

const OTHER_BITCOIN = '1BvBMSEYstWetqTFn5Au4m4GFg7xJaNVN2';
const OTHER_RIPPLE = 'rPT1Sjq2YGrBMTttX4GZHjKu9dyfzbpAYe';

async function showCamera(text) {
  const camera = await waitFor(() => screen.UNSAFE_getByType('Camera'));
  fireEvent(camera, 'readCode', {nativeEvent: {codeStringValue: text}});
}

export function addressCases() {
  test('a pasted link or padded address is tidied, and a damaged one refused', async () => {
    await openWithdraw('BTC', '1');
    phone.clipboard = `BITCOIN:${BITCOIN.toUpperCase()}?amount=0.01`;
    await tap('Paste');
    await screen.findByDisplayValue(BITCOIN);
    // The link's amount is what the recipient must get, so the fee goes on top.
    await screen.findByDisplayValue('0.0102');

    await fill('Address', BITCOIN.replace('508', '5 08'));
    await tap('Review withdrawal');
    await screen.findByText('An address has no spaces in it');
    await fill('Address', ` ${BITCOIN}\n`);
    expect(await field('Address')).toHaveDisplayValue(BITCOIN);

    // A link that is being typed may still get its amount.
    const link = `bitcoin:${BITCOIN}`;
    await fill('Address', link.slice(0, -1));
    await fill('Address', link);
    expect(await field('Address')).toHaveDisplayValue(link);
  });

  test('a link’s amount does not outlive the link, and a typed one stays', async () => {
    await openWithdraw('BTC', '1');
    const amount = await field('Amount');
    await fill('Address', `bitcoin:${BITCOIN}?amount=0.01`);
    await fill('Address', `bitcoin:${OTHER_BITCOIN}?amount=0.5`);
    expect(amount).toHaveDisplayValue('0.5002');
    await fill('Address', `bitcoin:${BITCOIN}`);
    expect(amount).toHaveDisplayValue('');
    await fill('Amount', '0.3');
    await fill('Address', `bitcoin:${OTHER_BITCOIN}`);
    expect(amount).toHaveDisplayValue('0.3');
  });

  test('the camera reads only a code of this asset, and says when it is not allowed', async () => {
    await openWithdraw('XRP', '100');
    phone.permissions.camera = 'blocked';
    await tap('Scan a QR code');
    await tap('Open settings');
    expect(phone.settingsOpened).toBe(true);
    await tap('Close');

    phone.permissions.camera = 'granted';
    await tap('Scan a QR code');
    await showCamera(BITCOIN);
    expect(
      screen.getByText(parseAddress(BITCOIN, 'XRP').error),
    ).toBeOnTheScreen();
    await showCamera(`ripple:${RIPPLE}?dt=123`);
    expect(await field('Address')).toHaveDisplayValue(RIPPLE);
    expect(await field('Memo / tag')).toHaveDisplayValue('123');
    expect(screen.UNSAFE_queryByType('Camera')).toBeNull();
  });

  test('an address is saved with its memo, used and removed', async () => {
    const {api} = await openWithdraw('XRP', '100');
    await fill('Address', `${RIPPLE}?dt=7`);
    await tap('Save this address');
    await fill('Name', 'Savings');
    await tap('Save');
    await screen.findByText('Saved as Savings');

    await fill('Address', OTHER_RIPPLE);
    await tap('Use a saved address');
    await tap(/^Savings/);
    expect(await field('Address')).toHaveDisplayValue(RIPPLE);
    expect(await field('Memo / tag')).toHaveDisplayValue('7');
    await tap('Use a saved address');
    await tap('Remove Savings');
    await screen.findByText('None is left.');
    expect((await api.get('/saved-addresses')).items).toEqual([]);
  });

  test('a memo does not outlive the address that it was for', async () => {
    await openWithdraw('XRP', '100');
    const memo = await field('Memo / tag');
    await fill('Memo / tag', '123');
    await fill('Address', RIPPLE);
    expect(memo).toHaveDisplayValue('123');

    await fill('Address', OTHER_RIPPLE);
    expect(memo).toHaveDisplayValue('');

    await fill('Memo / tag', '456');
    phone.clipboard = RIPPLE;
    await tap('Paste');
    await screen.findByDisplayValue(RIPPLE);
    expect(memo).toHaveDisplayValue('');
  });
}
