import {space} from '../styles';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';

const MOODS = {
  good: {icon: 'check-circle', color: 'gain'},
  waiting: {icon: 'clock-outline', color: 'warning'},
  bad: {icon: 'alert-circle', color: 'loss'},
  set: {icon: 'crosshairs-gps', color: 'link'},
  paused: {icon: 'pause-circle', color: 'warning'},
  skipped: {icon: 'debug-step-over', color: 'warning'},
  over: {icon: 'cancel', color: 'muted'},
};

/** Those of a verification and of a ticket. */
const STATUSES = {
  verified: {mood: 'good', label: 'Verified'},
  answered: {mood: 'good', label: 'Answered'},
  pending: {mood: 'waiting', label: 'Pending'},
  open: {mood: 'waiting', label: 'Open'},
  rejected: {mood: 'bad', label: 'Rejected'},
  closed: {mood: 'over', label: 'Closed'},
  none: {mood: 'over', label: 'Not verified'},
};

/** An icon and a word, for a `status` or for an entry's `outcome`. */
export function StatusLabel({status, outcome = STATUSES[status]}) {
  const {icon, color} = MOODS[outcome.mood];
  return (
    <Row gap={space.xs}>
      <Icon name={icon} size={14} color={color} />
      <Text
        variant="small"
        weight="semibold"
        color={color}
        style={{flexShrink: 1}}>
        {outcome.label}
      </Text>
    </Row>
  );
}
