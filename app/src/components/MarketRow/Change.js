import {ChangePill, Text} from '..';

export const Blank = () => (
  <Text variant="small" color="muted">
    –
  </Text>
);

/** A change in percent, or a dash where the history is too short for one. */
export const Change = ({percent}) =>
  percent === undefined ? <Blank /> : <ChangePill percent={percent} />;
