import {Loading} from '../../../components';
import {onDemand} from '../../../components/onDemand';
import {Now} from '../Now';

const FORMS = {
  now: Now,
  target: onDemand(() => import('../Target'), Loading),
  plan: onDemand(() => import('../Repeat'), Loading),
  convert: onDemand(() => import('../Convert'), Loading),
};

/** The first step, whichever way the user trades. */
export function Form({trade, docked}) {
  const {mode, original} = trade.draft;
  const Chosen = FORMS[mode];
  return <Chosen key={original?.id} {...{trade, docked}} />;
}
