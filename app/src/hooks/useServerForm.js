import {useEffect, useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectIsOffline} from '../store/connection';
import {formDraftChanged, selectFormDraft} from '../store/session';

/**
 * react-hook-form's form, which `send`s its values. A refusal appears beside the
 * field it names, if that is on screen, or else as `failure`, until something is
 * changed. What was typed stays either way. With a `draft` name, it also outlives
 * the screen until it is sent.
 */
export function useServerForm(defaultValues, send, {draft} = {}) {
  const dispatch = useDispatch();
  const store = useStore();
  const isOffline = useSelector(selectIsOffline);
  const isSending = useRef(false);
  const inputs = useRef({});
  const form = useForm({
    defaultValues: selectFormDraft(store.getState(), draft) ?? defaultValues,
  });
  const {clearErrors, control, formState, subscribe} = form;

  useEffect(() => {
    if (!draft) return undefined;
    return subscribe({
      formState: {values: true},
      callback: ({values}) => dispatch(formDraftChanged(draft, {...values})),
    });
  }, [dispatch, draft, subscribe]);

  const failure = formState.errors.root?.message;
  useEffect(() => {
    if (!failure) return undefined;
    return subscribe({
      formState: {values: true},
      callback: ({type}) => type === 'change' && clearErrors('root'),
    });
  }, [clearErrors, failure, subscribe]);

  function showRefusal({field, message}) {
    const name = inputs.current[field] ? field : 'root';
    form.setError(name, {message}, {shouldFocus: true});
  }

  async function sendValid(values) {
    try {
      await send(values);
    } catch (error) {
      return showRefusal(error);
    }
    if (!draft) return;
    form.reset(defaultValues);
    dispatch(formDraftChanged(draft, undefined));
  }

  // Enter reaches this without passing the button, and faster than a render.
  async function submit() {
    if (isOffline || isSending.current) return;
    isSending.current = true;
    await form.handleSubmit(sendValid)();
    isSending.current = false;
  }

  /** The props of a FormField. Its Enter key moves to `next`, or else submits. */
  const field = (name, {next} = {}) => ({
    control,
    name,
    inputRef: input => (inputs.current[name] = input),
    enterKeyHint: next ? 'next' : 'go',
    // The form's setFocus waits a turn, so a quick typist's password would land in the e-mail.
    onSubmitEditing: next ? () => inputs.current[next].focus() : submit,
  });

  return {
    ...form,
    field,
    submit,
    showRefusal,
    isOffline,
    isSubmitting: formState.isSubmitting,
    failure,
  };
}
