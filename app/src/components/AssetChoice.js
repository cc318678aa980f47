import {assetOf, isFiat} from '@exchange/core/assets';
import {useState} from 'react';
import {AssetIcon} from './AssetIcon';
import {Picker, assetOptions} from './Picker';
import {ChoiceCard} from './rows';

/** The asset being sent or received, with its network; opens a list of `symbols`. */
export function AssetChoice({symbols, detailOf, value, onChange}) {
  const [isPicking, setIsPicking] = useState(false);
  const {name, network} = assetOf(value);
  return (
    <>
      <ChoiceCard
        left={<AssetIcon asset={value} />}
        title={name === value ? name : `${name} (${value})`}
        detail={isFiat(value) ? 'Cash' : `Network: ${network}`}
        onPress={() => setIsPicking(true)}
      />
      <Picker
        searchable
        visible={isPicking}
        title="Choose an asset"
        options={assetOptions(symbols, detailOf)}
        value={value}
        onSelect={onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
