import {useDispatch, useSelector} from 'react-redux';
import {ErrorState, Loading, Section} from '.';
import {fetchPortfolio, selectPortfolioError} from '../store/portfolio';

/** Stands in for balances that are not known, so that they never look like zero. */
export function BalancesNotLoaded() {
  const dispatch = useDispatch();
  const error = useSelector(selectPortfolioError);
  return (
    <Section>
      {error ? (
        <ErrorState
          title="Your balances did not load"
          error={error}
          onRetry={() => dispatch(fetchPortfolio())}
        />
      ) : (
        <Loading label="Loading your balances" />
      )}
    </Section>
  );
}
