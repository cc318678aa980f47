import {useWindowDimensions} from 'react-native';
import {Empty, ErrorState, Loading, Stack} from '../../../components';
import {Frame, useWidth} from '../../../components/Chart/Frame';
import {space, useIsWide} from '../../../styles';
import {SizedChart} from './SizedChart';
import {summaryOf} from './words';

const HEIGHT_SHARE = 0.41;
const SMALLEST_HEIGHT = 260;
const READOUT_HEIGHT = {wide: 34, narrow: 72};

/** The chart under its readout, or why there is none. */
export function PriceChart({query, ...props}) {
  const {pair, range, series} = props;
  const isWide = useIsWide();
  const [width, onLayout] = useWidth();
  const height = Math.max(
    SMALLEST_HEIGHT,
    Math.round(useWindowDimensions().height * HEIGHT_SHARE),
  );
  const label = series && summaryOf(series.whole, pair, range);
  const minHeight =
    height + space.s + READOUT_HEIGHT[isWide ? 'wide' : 'narrow'];
  return (
    <Stack gap={space.s} onLayout={onLayout} style={{minHeight}}>
      {!series && <NoChart isEmpty={series === null} query={query} />}
      {series && width === 0 && <Frame label={label} height={height} />}
      {series && width > 0 && (
        <SizedChart label={label} size={{width, height}} {...props} />
      )}
    </Stack>
  );
}

function NoChart({isEmpty, query: {error, refetch}}) {
  if (isEmpty) {
    return (
      <Empty
        icon="chart-line"
        title="No price history yet"
        detail="The chart fills in as prices arrive."
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return <Loading />;
}
