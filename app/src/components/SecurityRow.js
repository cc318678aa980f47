import {useState} from 'react';
import {IconDisc, ListRow, Sheet, Text} from '.';
import {useServerForm} from '../hooks/useServerForm';
import {ApprovalFields, NO_APPROVAL} from './ApprovalFields';
import {SubmitButton} from './SubmitButton';

function ApprovalSheet({
  title,
  explanation,
  button,
  blank,
  passwordLabel,
  onSend,
  onClose,
  children,
}) {
  const form = useServerForm({...NO_APPROVAL, ...blank}, async values => {
    await onSend(values);
    onClose();
  });
  return (
    <Sheet
      title={title}
      locked={form.isSubmitting}
      footer={<SubmitButton form={form} {...button} />}
      onClose={onClose}>
      <Text color="muted">{explanation}</Text>
      {children?.(form)}
      <ApprovalFields form={form} label={passwordLabel} />
    </Sheet>
  );
}

/**
 * A row whose sheet asks for what a security change needs, and closes once `onSend`
 * has taken it. `children(form)` draws any further fields, which start as `blank`.
 */
export function SecurityRow({icon, title, detail, ...sheet}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        chevron
        left={<IconDisc name={icon} />}
        {...{title, detail}}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ApprovalSheet
          title={title}
          {...sheet}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
