import {formatReference} from '@exchange/core/format';
import {StyleSheet} from 'react-native';
import {
  AssetIcon,
  Card,
  Figure,
  Notice,
  Stack,
  StatusLabel,
  ValueRow,
} from '../../components';
import {EntryReceipt} from '../../components/EntryReceipt';
import {useEntrySummary} from '../../hooks/useEntrySummary';
import {usePrint} from '../../hooks/usePrint';
import {space} from '../../styles';
import {FIGURES} from './figures';

const ICON_SIZE = 56;

const Lines = ({lines}) =>
  lines
    .filter(({value}) => value)
    .map(line => <ValueRow key={line.label} {...line} />);

export function Entry({kind, item}) {
  const print = usePrint();
  const {title, asset, outcome} = useEntrySummary(kind, item);
  const {terms, charges, total, facts} = FIGURES[kind](item, outcome);
  return (
    <>
      <Stack gap={space.xs} role="status" style={styles.headline}>
        <AssetIcon asset={asset} size={ICON_SIZE} />
        <Figure
          variant="headline"
          heading
          align="center"
          text={title}
          style={styles.title}
        />
        <StatusLabel outcome={outcome} />
      </Stack>
      {outcome.reason && (
        <Notice
          tone={outcome.mood === 'bad' ? 'warning' : 'info'}
          title={item.depositId && outcome.title}>
          {print.sentence(outcome.reason)}
        </Notice>
      )}
      <EntryReceipt
        {...{kind, item, total}}
        charges={<Lines lines={charges} />}>
        <Lines lines={terms} />
      </EntryReceipt>
      <Card style={styles.facts}>
        <Lines lines={facts} />
        <ValueRow
          label="Reference"
          value={formatReference(item.id)}
          copy={item.id}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {alignItems: 'center', paddingVertical: space.s},
  title: {alignSelf: 'stretch'},
  facts: {paddingVertical: space.s},
});
