import {ErrorState, Loading, Screen} from '.';
import {NotFound} from './NotFound';

/** Stands in for a screen whose address names a record, until that record has come. */
export function Unloaded({title, error, onRetry}) {
  if ([400, 404].includes(error?.status)) return <NotFound />;
  return (
    <Screen title={title}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <Loading />}
    </Screen>
  );
}
