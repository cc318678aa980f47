import {splitPair} from '@exchange/core/assets';
import {Notice} from '../../../components';
import {Emphasis} from '../../../components/Emphasis';
import {describePlan} from '../../../utils/plans';
import {Headline} from '../Quote/Headline';
import {Funding} from '../Repeat/Funding';
import {NextBuys} from '../Repeat/NextBuys';

export function PlanTerms({terms}) {
  const {asset, currency} = splitPair(terms.pair);
  return (
    <>
      <Headline
        label="You spend each time"
        asset={asset}
        amount={terms.fiatAmount}
        unit={currency}
      />
      <Notice icon="repeat">
        <Emphasis variant="label" weight="regular" text={describePlan(terms)} />
      </Notice>
      <NextBuys plan={terms} />
      <Funding currency={currency} fiatAmount={terms.fiatAmount} />
    </>
  );
}
