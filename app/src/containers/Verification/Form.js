import {DETAIL_RULES, PHOTOS} from '@exchange/core/identity';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {Button, Notice, Screen, Section, Stack, Text} from '../../components';
import {selectIsOffline, selectIsSandbox} from '../../store/connection';
import {
  draftChanged,
  selectDraft,
  selectSubmission,
  submitVerification,
} from '../../store/verification';
import {Cropper} from './Cropper';
import {DetailFields} from './DetailFields';
import {PhotoField} from './PhotoField';
import {Specimens} from './Specimens';

function startingValues(state) {
  const earlier = selectSubmission(state);
  return (
    selectDraft(state) ?? {
      ...Object.fromEntries(
        Object.keys(DETAIL_RULES).map(name => [name, earlier?.[name] ?? '']),
      ),
      ...Object.fromEntries(Object.keys(PHOTOS).map(name => [name, null])),
    }
  );
}

export function Form({notice, onSent}) {
  const dispatch = useDispatch();
  const store = useStore();
  const isOffline = useSelector(selectIsOffline);
  const isSandbox = useSelector(selectIsSandbox);
  const [cropping, setCropping] = useState(null);
  const form = useForm({defaultValues: startingValues(store.getState())});
  const {control, formState, handleSubmit, setError, setValue, subscribe} =
    form;

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => dispatch(draftChanged({...values})),
      }),
    [dispatch, subscribe],
  );

  const submit = handleSubmit(async values => {
    try {
      await dispatch(submitVerification(values));
      onSent();
    } catch ({field, message}) {
      setError(field in values ? field : 'root', {message});
    }
  });

  const {root, ...fieldErrors} = formState.errors;
  const problem =
    root?.message ??
    (Object.keys(fieldErrors).length > 0 && 'Check the marked fields.');
  const footer = (
    <Stack>
      {problem && <Notice tone="error" title={problem} />}
      <Button
        label="Submit for verification"
        onPress={submit}
        loading={formState.isSubmitting}
        disabled={isOffline}
      />
    </Stack>
  );

  return (
    <Screen title="Verification" footer={footer}>
      {notice}
      <Section title="Your details">
        <DetailFields control={control} />
      </Section>
      <Section title="Your photos">
        <Stack>
          {isSandbox && <Specimens form={form} />}
          {Object.keys(PHOTOS).map(name => (
            <PhotoField
              key={name}
              control={control}
              name={name}
              onPicked={photo => setCropping({name, photo})}
            />
          ))}
          <Text variant="small" color="muted">
            Photos are stored encrypted, and used only to verify you.
          </Text>
        </Stack>
      </Section>
      {cropping && (
        <Cropper
          photo={cropping.photo}
          onClose={() => setCropping(null)}
          onCropped={photo => {
            setValue(cropping.name, photo, {shouldValidate: true});
            setCropping(null);
          }}
        />
      )}
    </Screen>
  );
}
