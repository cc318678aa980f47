import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Notice} from '../../components';
import {selectUser} from '../../store/session';
import {refreshVerification} from '../../store/verification';
import {Form} from './Form';
import {Status} from './Status';

// The socket brings the decision at once. This covers a socket that is down.
const POLL_MS = 5000;

export default function Verification({route}) {
  const dispatch = useDispatch();
  const {kycStatus} = useSelector(selectUser);
  const [isRetrying, setRetrying] = useState(false);

  useEffect(() => {
    const refresh = () => dispatch(refreshVerification());
    refresh();
    if (kycStatus !== 'pending') return;
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, [dispatch, kycStatus]);

  const isVerified = kycStatus === 'verified';
  const message = route.params?.message;
  const notice =
    message && !isVerified ? <Notice tone="warning" title={message} /> : null;

  if (kycStatus === 'none' || (isRetrying && !isVerified)) {
    return <Form notice={notice} onSent={() => setRetrying(false)} />;
  }
  return <Status notice={notice} onRetry={() => setRetrying(true)} />;
}
