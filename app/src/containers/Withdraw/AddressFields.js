import {hasChecksum, parseAddress} from '@exchange/core/addresses';
import {assetOf} from '@exchange/core/assets';
import {readDestination} from '@exchange/core/withdrawals';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {FormField, IconButton} from '../../components';
import {pasteText} from '../../utils/device/clipboard';
import {ChooseSaved, SaveAddress} from './SavedAddresses';
import {ScanSheet} from './ScanSheet';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
};
const NO_CHECKSUM = 'Check every character: this network cannot notice a typo.';
const NO_CLIPBOARD = 'The clipboard could not be read. Paste into the field.';

export function AddressFields({form}) {
  const {asset} = form;
  const {needsMemo} = assetOf(asset);
  const [hint, setHint] = useState(
    hasChecksum(asset) ? undefined : NO_CHECKSUM,
  );
  const [isScanning, setScanning] = useState(false);
  const [shown, memo] = useWatch({
    control: form.control,
    name: ['address', 'memo'],
  });
  const destination = readDestination({asset, address: shown, memo});

  // Half of a typed link is a link too, so only a paste is taken apart at once.
  function onChange({target: {value}}) {
    const wasTyped =
      value.slice(0, -1) === shown || shown.slice(0, -1) === value;
    if (!wasTyped) takeIfValid(value);
  }

  function takeIfValid(text) {
    if (!parseAddress(text, asset).error) form.takeAddress(text);
  }

  const paste = () =>
    pasteText().then(form.takeAddress, () => setHint(NO_CLIPBOARD));

  return (
    <>
      <ChooseSaved asset={asset} onChoose={form.takeSaved} />
      <FormField
        {...VERBATIM}
        {...form.field('address', {next: needsMemo ? 'memo' : 'amount'})}
        label={asset === 'EOS' ? 'Account name' : 'Address'}
        hint={hint}
        problem={text => parseAddress(text, asset).error}
        rules={{onChange, onBlur: ({target}) => takeIfValid(target.value)}}
        right={
          <>
            <IconButton
              icon="content-paste"
              label="Paste"
              color="link"
              onPress={paste}
            />
            <IconButton
              icon="qrcode-scan"
              label="Scan a QR code"
              color="link"
              onPress={() => setScanning(true)}
            />
          </>
        }
      />
      {needsMemo && (
        <FormField
          {...VERBATIM}
          {...form.field('memo', {next: 'amount'})}
          label="Memo / tag"
          hint="Use the one that the recipient gave you. If they need none, enter 0."
          inputMode={asset === 'XRP' ? 'numeric' : 'text'}
          problem={form.memoProblem}
        />
      )}
      {!destination.problem && <SaveAddress of={{asset, ...destination}} />}
      {isScanning && (
        <ScanSheet
          asset={asset}
          onRead={form.takeAddress}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}
