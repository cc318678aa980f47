import {MAX_SUBMISSIONS_PER_DAY} from '@exchange/core/identity';
import {useSelector} from 'react-redux';
import {
  Button,
  Card,
  Outcome,
  Screen,
  StatusLabel,
  Text,
  ValueRow,
} from '../../components';
import {selectUser} from '../../store/session';
import {selectSubmission} from '../../store/verification';
import {formatCalendarDay} from '../../utils/dates';
import {goTo} from '../../utils/navigation';

const STAGES = {
  checking: {
    mood: 'waiting',
    title: 'Checking your documents',
    detail:
      'This usually takes less than a minute. You can leave this screen, and we will notify you.',
  },
  inReview: {
    mood: 'waiting',
    title: 'Our team is taking a look',
    detail:
      'The automatic check could not decide, so a person will. We will notify you. Clearer photos may be quicker.',
  },
  verified: {
    mood: 'good',
    title: 'You are ready to trade',
    detail: 'You can now buy, sell, deposit and withdraw.',
  },
  rejected: {mood: 'bad', title: 'We could not verify you'},
};

export function Status({notice, onRetry}) {
  const {kycStatus, kycRejectReason} = useSelector(selectUser);
  const submission = useSelector(selectSubmission);
  const pendingStage = submission?.inReview ? 'inReview' : 'checking';
  const stage = kycStatus === 'pending' ? pendingStage : kycStatus;
  const mayRetry = stage === 'rejected' || stage === 'inReview';
  const isOutOfTries = mayRetry && submission?.submissionsLeft === 0;

  const footer = (
    <>
      {mayRetry && !isOutOfTries && (
        <Button
          label="Try again"
          kind={stage === 'rejected' ? 'primary' : 'tinted'}
          onPress={onRetry}
        />
      )}
      {stage === 'rejected' ? (
        <Button
          label="Contact support"
          kind="tinted"
          onPress={() => goTo('Support', {tab: 'messages'})}
        />
      ) : (
        <Button
          label="Go to Home"
          kind={stage === 'verified' ? 'primary' : 'tinted'}
          onPress={() => goTo('Home')}
        />
      )}
    </>
  );

  return (
    <Screen title="Verification" footer={footer}>
      {notice}
      <Outcome
        {...STAGES[stage]}
        reason={stage === 'rejected' && kycRejectReason}
      />
      <Card>
        <ValueRow label="Status" value={<StatusLabel status={kycStatus} />} />
        {submission?.id && (
          <>
            <ValueRow label="Legal name" value={submission.legalName} />
            <ValueRow
              label="Date of birth"
              value={formatCalendarDay(submission.dob)}
            />
          </>
        )}
      </Card>
      {isOutOfTries && (
        <Text variant="small" color="muted" align="center">
          {`You have used all ${MAX_SUBMISSIONS_PER_DAY} submissions for these 24 hours. Come back tomorrow to try again.`}
        </Text>
      )}
    </Screen>
  );
}
