import {makeStyles, space} from '../styles';
import {Card, Divider} from './layout';
import {ValueRow} from './rows';

/** Lines of figures over their total. */
export function Receipt({label, total, asset, unhidden, children}) {
  const styles = useStyles();
  return (
    <Card style={styles.receipt}>
      {children}
      <Divider style={styles.rule} />
      <ValueRow strong label={label} value={total} {...{asset, unhidden}} />
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  receipt: {paddingVertical: space.s},
  rule: {marginVertical: 6},
}));
