import {formatReference} from '@exchange/core/format';
import {messageProblem} from '@exchange/core/support';
import {useState} from 'react';
import {View} from 'react-native';
import {
  Button,
  Card,
  FormField,
  Row,
  Stack,
  StatusLabel,
  Text,
} from '../../components';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {useReplyToTicketMutation} from '../../store/support';
import {makeStyles, radius, space} from '../../styles';
import {formatDateTime} from '../../utils/dates';

export function Ticket({
  ticket: {id, subject, body, status, createdAt, replies},
}) {
  const styles = useStyles();
  const [isReplying, setIsReplying] = useState(false);
  return (
    <Card>
      <Stack gap={space.s}>
        <Row justify="space-between" wrap>
          <Text variant="small" color="muted">
            {`Ticket ${formatReference(id)}`}
          </Text>
          <StatusLabel status={status} />
        </Row>
        <Text weight="semibold">{subject}</Text>
        {[{id, body, createdAt}, ...replies].map(message => (
          <View
            key={message.id}
            style={[styles.message, message.fromStaff && styles.answer]}>
            <Text variant="caption" color="muted">
              {`${message.fromStaff ? 'Support' : 'You'} · ${formatDateTime(message.createdAt)}`}
            </Text>
            <Text selectable>{message.body}</Text>
          </View>
        ))}
        {isReplying ? (
          <ReplyForm id={id} onSent={() => setIsReplying(false)} />
        ) : (
          status !== 'closed' && (
            <Button
              kind="text"
              label="Reply"
              onPress={() => setIsReplying(true)}
            />
          )
        )}
      </Stack>
    </Card>
  );
}

function ReplyForm({id, onSent}) {
  const [reply] = useReplyToTicketMutation();
  const form = useServerForm(
    {body: ''},
    ({body}) => reply({id, body}).unwrap().then(onSent),
    {draft: `reply to ${id}`},
  );
  return (
    <>
      <FormField
        autoFocus
        multiline
        {...form.field('body')}
        label="Your reply"
        problem={messageProblem}
      />
      <SubmitButton form={form} kind="tinted" label="Send reply" />
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  message: {
    gap: space.xxs,
    padding: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  answer: {backgroundColor: colors.tint},
}));
