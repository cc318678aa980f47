import {NOT_VERIFIED, tradingProblem} from '@exchange/core/accounts';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Notice} from '../../components';
import {selectUser} from '../../store/session';
import {useSubmissionQuery} from '../../store/verification';
import {Form} from './Form';
import {Status} from './Status';

export default function Verification({route}) {
  const user = useSelector(selectUser);
  const [isRetrying, setRetrying] = useState(false);
  useSubmissionQuery();

  const isNeeded = tradingProblem(user) === NOT_VERIFIED;
  const notice = isNeeded && route.params?.to === 'trade' && (
    <Notice tone="warning" title={NOT_VERIFIED.message} />
  );

  if (isNeeded && (user.kycStatus === 'none' || isRetrying)) {
    return <Form notice={notice} onSent={() => setRetrying(false)} />;
  }
  return <Status notice={notice} onRetry={() => setRetrying(true)} />;
}
