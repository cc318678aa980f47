import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectHasSecondFactor} from '../../store/session';
import {Begin} from './Begin';
import {Manage} from './Manage';
import {RecoveryCodes} from './RecoveryCodes';
import {Scan} from './Scan';

/** A step stays until its own reply comes, even if the socket tells first that it worked. */
export default function TwoStep() {
  const isOn = useSelector(selectHasSecondFactor);
  const [{setUp, codes}, setStep] = useState({});
  const showCodes = given => setStep({codes: given});

  if (codes) return <RecoveryCodes codes={codes} onDone={() => setStep({})} />;
  if (setUp)
    return (
      <Scan {...setUp} onConfirmed={showCodes} onRestart={() => setStep({})} />
    );
  if (isOn) return <Manage onRenewed={showCodes} />;
  return <Begin onBegun={given => setStep({setUp: given})} />;
}
