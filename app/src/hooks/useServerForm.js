import {useForm} from 'react-hook-form';

/**
 * A form that `send`s its values. A refusal appears beside the field it names,
 * or else as `failure`; what was typed stays either way.
 */
export function useServerForm(defaultValues, send) {
  const {control, handleSubmit, setError, setFocus, formState} = useForm({
    defaultValues,
  });
  const submit = handleSubmit(async values => {
    try {
      await send(values);
    } catch ({field, message}) {
      setError(field in defaultValues ? field : 'root', {message});
    }
  });
  return {
    control,
    setFocus,
    submit: () => formState.isSubmitting || submit(),
    isSubmitting: formState.isSubmitting,
    failure: formState.errors.root?.message,
  };
}
