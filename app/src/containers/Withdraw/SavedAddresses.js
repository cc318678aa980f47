import {labelProblem} from '@exchange/core/savedAddresses';
import {useState} from 'react';
import {
  Button,
  FormField,
  IconButton,
  ListRow,
  Notice,
  Row,
  Sheet,
  Text,
} from '../../components';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {
  useRemoveAddressMutation,
  useSaveAddressMutation,
  useSavedAddressesQuery,
} from '../../store/withdrawals';

const withMemo = ({address, memo}) =>
  memo ? `${address}, memo ${memo}` : address;

function useSavedAddresses(asset) {
  const {data} = useSavedAddressesQuery();
  return data?.filter(saved => saved.asset === asset);
}

function SavedSheet({addresses, onChoose, onClose}) {
  const [remove, {error}] = useRemoveAddressMutation();
  return (
    <Sheet title="Saved addresses" onClose={onClose}>
      {error && <Notice tone="error">{error.message}</Notice>}
      {addresses.length === 0 && <Text color="muted">None is left.</Text>}
      {addresses.map(saved => (
        <Row key={saved.id}>
          <ListRow
            title={saved.label}
            detail={withMemo(saved)}
            style={{flex: 1}}
            onPress={() => {
              onChoose(saved);
              onClose();
            }}
          />
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${saved.label}`}
            color="muted"
            onPress={() => remove(saved.id)}
          />
        </Row>
      ))}
    </Sheet>
  );
}

/** Offers the addresses that are saved for this asset, if there are any. */
export function ChooseSaved({asset, onChoose}) {
  const addresses = useSavedAddresses(asset) ?? [];
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {addresses.length > 0 && (
        <Button
          kind="tinted"
          icon="bookmark-outline"
          label="Use a saved address"
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (
        <SavedSheet {...{addresses, onChoose}} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

function NameSheet({destination, onClose}) {
  const [save] = useSaveAddressMutation();
  const form = useServerForm({label: ''}, async ({label}) => {
    await save({...destination, label}).unwrap();
    onClose();
  });
  return (
    <Sheet
      title="Save this address"
      locked={form.isSubmitting}
      footer={<SubmitButton form={form} label="Save" />}
      onClose={onClose}>
      <Text color="muted">{withMemo(destination)}</Text>
      <FormField
        {...form.field('label')}
        label="Name"
        autoComplete="off"
        problem={labelProblem}
      />
    </Sheet>
  );
}

/** The name that an address is saved under, or a way to give it one. */
export function SaveAddress({of: {asset, address, memo}}) {
  const addresses = useSavedAddresses(asset);
  const [isNaming, setNaming] = useState(false);
  if (!addresses) return null;
  const saved = addresses.find(
    each => each.address === address && each.memo === memo,
  );
  return (
    <>
      {saved ? (
        <Text variant="small" color="muted">{`Saved as ${saved.label}`}</Text>
      ) : (
        <Button
          kind="text"
          icon="bookmark-plus-outline"
          label="Save this address"
          onPress={() => setNaming(true)}
        />
      )}
      {isNaming && (
        <NameSheet
          destination={{asset, address, memo}}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
