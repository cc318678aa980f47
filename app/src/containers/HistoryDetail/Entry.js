import {formatReference} from '@exchange/core/format';
import {StyleSheet} from 'react-native';
import {
  AssetIcon,
  Card,
  Figure,
  Notice,
  Receipt,
  Stack,
  StatusLabel,
  ValueRow,
} from '../../components';
import {useEntrySummary} from '../../hooks/useEntrySummary';
import {space} from '../../styles';
import {FIGURES} from './figures';

const ICON_SIZE = 56;

const Lines = ({lines}) =>
  lines
    .filter(({value}) => value)
    .map(line => <ValueRow key={line.label} {...line} />);

export function Entry({kind, item}) {
  const {title, asset} = useEntrySummary(kind, item);
  const {money, total, facts} = FIGURES[kind](item);
  const reason = item.failReason ?? item.rejectReason;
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
        <StatusLabel status={item.status} />
      </Stack>
      {reason && <Notice tone="warning">{reason}</Notice>}
      {item.note && <Notice tone="info">{item.note}</Notice>}
      <Receipt {...total}>
        <Lines lines={money} />
      </Receipt>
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
