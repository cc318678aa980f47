import {space} from '../styles';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';

const done = label => ({label, icon: 'check-circle', color: 'gain'});
const waiting = label => ({label, icon: 'clock-outline', color: 'warning'});
const failed = label => ({label, icon: 'alert-circle', color: 'loss'});
const over = label => ({label, icon: 'cancel', color: 'muted'});

const STATUSES = {
  filled: done('Filled'),
  completed: done('Completed'),
  sent: done('Sent'),
  verified: done('Verified'),
  answered: done('Answered'),
  created: waiting('Placed'),
  awaiting_payment: waiting('Awaiting payment'),
  pending: waiting('Pending'),
  requested: waiting('Requested'),
  processing: waiting('Processing'),
  open: waiting('Open'),
  failed: failed('Failed'),
  rejected: failed('Rejected'),
  cancelled: over('Cancelled'),
  closed: over('Closed'),
  none: over('Not verified'),
};

export const statusName = status => STATUSES[status].label;

export function StatusLabel({status, label = statusName(status)}) {
  const {icon, color} = STATUSES[status];
  return (
    <Row gap={space.xs}>
      <Icon name={icon} size={14} color={color} />
      <Text
        variant="small"
        weight="semibold"
        color={color}
        style={{flexShrink: 1}}>
        {label}
      </Text>
    </Row>
  );
}
