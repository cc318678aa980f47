// What the app asks of native modules, against stand-ins that behave as their source does.
import {screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {
  createBiometricKey,
  signWithBiometricKey,
} from '../src/utils/device/biometrics';
import {openSignedIn, phone, reopenApp, server} from './support';
import {browseTo, endWebProcess} from './support/native/webView';
import {fill, ready, tap, visit} from './support/screen';

const keepsFiles = count => waitFor(() => expect(phone.files.size).toBe(count));

describe('identity photos', () => {
  async function pickSelfie() {
    const reply = await fetch(
      `${server.url}/sandbox/specimens/selfie?kind=match`,
    );
    phone.photos.push(Buffer.from(await reply.arrayBuffer()));
    await tap('Gallery for selfie');
    await screen.findByText('Crop the photo');
  }

  beforeEach(async () => {
    await openSignedIn({kycStatus: 'none'});
    await visit('Verification');
  });

  test('are deleted once cancelled, cropped, removed, replaced or sent', async () => {
    await pickSelfie();
    await tap('Cancel');
    await keepsFiles(0);

    await pickSelfie();
    await tap('Use photo');
    await screen.findByLabelText('Your selfie');
    await keepsFiles(1);
    await tap('Remove selfie');
    await keepsFiles(0);

    await pickSelfie();
    await tap('Use photo');
    await screen.findByLabelText('Your selfie');
    await tap('Use specimen documents');
    await screen.findByLabelText('Your document');
    await keepsFiles(2);
    await tap('Submit for verification');
    await screen.findByText('Status');
    await keepsFiles(0);
  });

  test('do not outlive the app or the sign-in, and other files do', async () => {
    const other = Platform.select({
      ios: '/app/Library/Caches/picture.jpg',
      android: '/data/app/cache/picture.jpg',
    });
    phone.files.set(other, Buffer.alloc(1));
    await pickSelfie();
    await reopenApp();
    await keepsFiles(1);

    await visit('Verification');
    await tap('Use specimen documents');
    await screen.findByLabelText('Your selfie');
    await visit('Settings');
    await tap('Sign out');
    await waitFor(() => expect([...phone.files.keys()]).toEqual([other]));
  });
});

test('a statement counts as exported only if it was shared, and is then deleted', async () => {
  await openSignedIn({balances: {EUR: '10.00'}});
  await visit('Statement');
  await tap('CSV', 'radio');
  phone.shareSheet = 'dismiss';
  await tap('Export CSV');
  await waitFor(() => expect(phone.shareSheetsShown).toBe(1));
  await ready('Export CSV');
  expect(screen.queryByText(/^Exported/)).toBeNull();
  await keepsFiles(0);

  phone.shareSheet = 'save';
  await tap('Choose dates', 'radio');
  await fill('First day', '1/1/2020');
  await fill('Last day', '1/1/2099');
  await tap('Export CSV');
  await screen.findByText(/^Exported/);
  await waitFor(() =>
    expect(phone.sharedFiles).toEqual([
      {
        name: 'statement-2020-01-01-to-2099-01-01.csv',
        text: expect.stringContaining('10.00'),
      },
    ]),
  );
  await fill('First day', '1/1/2021');
  expect(screen.queryByText(/^Exported/)).toBeNull();

  if (Platform.OS === 'android') await reopenApp();
  await keepsFiles(0);
});

test('a cancelled prompt gives no signature, and only a failed one is an error', async () => {
  await createBiometricKey();
  phone.biometrics = 'cancel';
  expect(await signWithBiometricKey('text', 'Withdraw')).toBeNull();
  phone.biometrics = 'fail';
  await expect(signWithBiometricKey('text', 'Withdraw')).rejects.toThrow();
});

test('a payment page that the system ends can be reopened, and closes however busy the app is', async () => {
  const page = () => screen.findByLabelText('Payment page');
  await openSignedIn();
  await tap('Deposit');
  await fill('Amount', '40');
  await tap('Deposit €40.00');

  await browseTo(await page(), 'https://bank.example/3-d-secure');
  await endWebProcess(await page());
  await screen.findByText('Your phone closed the payment page');
  await tap('Retry');

  await browseTo(await page(), `${server.url}/app/payment/deposits/any`, {
    isBusy: true,
  });
  await waitFor(() =>
    expect(screen.queryByLabelText('Payment page')).toBeNull(),
  );
  await screen.findByText('Deposit pending');
});
