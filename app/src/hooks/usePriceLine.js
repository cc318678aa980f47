import {usePriceSeries} from './usePriceSeries';

/** A range's prices as a LineChart's points, ending at the latest. Undefined until loaded. */
export function usePriceLine(pair, range) {
  const {series} = usePriceSeries(pair, range);
  if (!series) return series === null ? [] : undefined;
  const {past, current, startMs, spanMs} = series;
  return [
    ...[...past, current]
      .filter(({time}) => time >= startMs)
      .map(({time, open}) => ({time, value: open})),
    {time: current.time + spanMs, value: current.close},
  ];
}
