import {useSelector} from 'react-redux';
import {Icon, Row, Text, Touchable} from '../../components';
import {selectUser} from '../../store/session';
import {makeStyles, radius, size, space} from '../../styles';
import {goTo} from '../../utils/navigation';

const toDo = (label, icon) => ({label, icon, color: 'barWarning'});
const STANDINGS = {
  verified: {
    label: 'Identity verified',
    icon: 'check-decagram',
    color: 'barGain',
  },
  pending: toDo('Checking your identity', 'clock-outline'),
  rejected: toDo('Identity not verified', 'alert-circle'),
  none: toDo('Verify your identity', 'shield-account-outline'),
};

/** On an empty account: whether the user may start, or else the way there. */
export function Standing() {
  const styles = useStyles();
  const {kycStatus} = useSelector(selectUser);
  const {label, icon, color} = STANDINGS[kycStatus];
  const isVerified = kycStatus === 'verified';
  const pill = (
    <Row gap={space.xs} style={styles.pill}>
      <Icon name={icon} size={size.smallIcon} color={color} />
      <Text variant="label" color={color} style={styles.words}>
        {label}
      </Text>
      {!isVerified && (
        <Icon name="chevron-right" size={size.smallIcon} color={color} />
      )}
    </Row>
  );
  if (isVerified) return pill;
  return (
    <Touchable
      label={label}
      onPress={() => goTo('Verification')}
      style={styles.target}>
      {pill}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: size.target,
    justifyContent: 'center',
  },
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.barPill,
  },
  words: {flexShrink: 1},
}));
