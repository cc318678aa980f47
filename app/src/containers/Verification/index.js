import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Notice} from '../../components';
import {selectUser} from '../../store/session';
import {useSubmissionQuery} from '../../store/verification';
import {Form} from './Form';
import {Status} from './Status';

export default function Verification({route}) {
  const {kycStatus} = useSelector(selectUser);
  const [isRetrying, setRetrying] = useState(false);
  useSubmissionQuery();

  const isVerified = kycStatus === 'verified';
  const message = route.params?.message;
  const notice =
    message && !isVerified ? <Notice tone="warning" title={message} /> : null;

  if (kycStatus === 'none' || (isRetrying && !isVerified)) {
    return <Form notice={notice} onSent={() => setRetrying(false)} />;
  }
  return <Status notice={notice} onRetry={() => setRetrying(true)} />;
}
