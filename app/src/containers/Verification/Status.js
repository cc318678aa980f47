import {ACCOUNT_FROZEN} from '@exchange/core/accounts';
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
import {UnconfirmedEmail} from '../../components/UnconfirmedEmail';
import {selectUser} from '../../store/session';
import {selectSubmission} from '../../store/verification';
import {formatCalendarDay} from '../../utils/dates';
import {goTo} from '../../utils/navigation';
import {Leave} from './Leave';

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
    detail: 'You can now buy, sell and deposit.',
  },
  rejected: {mood: 'bad', title: 'We could not verify you'},
  frozen: {
    mood: 'over',
    title: 'You cannot trade for now',
    detail: ACCOUNT_FROZEN.message,
  },
};

export function Status({notice, onRetry}) {
  const {frozen, kycStatus, kycRejectReason} = useSelector(selectUser);
  const submission = useSelector(selectSubmission);
  const pendingStage = submission?.inReview ? 'inReview' : 'checking';
  const checkStage = kycStatus === 'pending' ? pendingStage : kycStatus;
  const stage = frozen ? 'frozen' : checkStage;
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
      {frozen || stage === 'rejected' ? (
        <Button
          label="Contact support"
          kind="tinted"
          onPress={() => goTo('Support', {tab: 'messages'})}
        />
      ) : (
        <Leave kind={stage === 'verified' ? 'primary' : 'tinted'} />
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
      <UnconfirmedEmail />
      {isOutOfTries && (
        <Text variant="small" color="muted" align="center">
          {`You have used all ${MAX_SUBMISSIONS_PER_DAY} submissions for these 24 hours. Come back tomorrow to try again.`}
        </Text>
      )}
    </Screen>
  );
}
