import {Button} from './Button';
import {Notice} from './Notice';

/** Submits a `useServerForm`, beneath any refusal that names no field. */
export const SubmitButton = ({form, disabled, ...props}) => (
  <>
    {form.failure && <Notice tone="error">{form.failure}</Notice>}
    <Button
      loading={form.isSubmitting}
      disabled={form.isOffline || disabled}
      onPress={form.submit}
      {...props}
    />
  </>
);
