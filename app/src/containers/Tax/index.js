import {taxYearName} from '@exchange/core/tax/methods';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  Divider,
  Empty,
  ErrorState,
  Loading,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import {List} from '../../components/List';
import {selectIsOffline} from '../../store/connection';
import {preferencesChanged, selectTaxMethod} from '../../store/preferences';
import {useTaxReportQuery} from '../../store/tax';
import {space} from '../../styles';
import {Choices} from './Choices';
import {DisposalRow} from './DisposalRow';
import {DisposalSheet} from './DisposalSheet';
import {Downloads} from './Downloads';
import {MissingCosts} from './MissingCosts';
import {Totals} from './Totals';

// The coins of one conversion of small balances share its reference.
const keyOf = ({reference, asset}) => `${reference} ${asset}`;

const Overview = ({report, report: {disposalCount: count}}) => (
  <>
    <Totals report={report} />
    <MissingCosts report={report} />
    <Row justify="space-between" wrap>
      <Text variant="section" heading>
        {count === 1 ? '1 disposal' : `${count} disposals`}
      </Text>
      <Text variant="small" color="muted">
        Proceeds − cost
      </Text>
    </Row>
  </>
);

const Notes = ({report: {disposals, disposalCount, notes}}) => (
  <Text variant="small" color="muted" style={styles.notes}>
    {disposals.length < disposalCount &&
      `These are the latest ${disposals.length}. The totals and the downloads cover them all. `}
    {notes.join(' ')}
  </Text>
);

function NoDisposals({report, error, onRetry}) {
  const isOffline = useSelector(selectIsOffline);
  if (report) {
    return (
      <Empty
        icon="file-document-outline"
        title={`No disposals in ${taxYearName(report.method, report.year)}`}
        detail="Selling or converting coins is a disposal. Buying, depositing and withdrawing are not."
      />
    );
  }
  if (isOffline) {
    return (
      <Empty
        icon="cloud-off-outline"
        title="The report needs a connection"
        detail="It appears here when you are back online."
      />
    );
  }
  return error ? <ErrorState {...{error, onRetry}} /> : <Loading />;
}

export default function Tax() {
  const dispatch = useDispatch();
  const method = useSelector(selectTaxMethod);
  const [year, setYear] = useState();
  const [openKey, setOpenKey] = useState();
  const {
    data: latest,
    currentData: report,
    error,
    refetch,
  } = useTaxReportQuery({method, year});
  const disposals = [...(report?.disposals ?? [])].reverse();
  const opened = disposals.find(each => keyOf(each) === openKey);
  const hasDisposals = disposals.length > 0;

  function chooseMethod(taxMethod) {
    setYear(undefined);
    dispatch(preferencesChanged({taxMethod}));
  }

  const header = (
    <Stack>
      {latest && (
        <Choices
          {...latest}
          method={method ?? latest.method}
          year={year ?? latest.year}
          onYear={setYear}
          onMethod={chooseMethod}
        />
      )}
      {hasDisposals && <Overview report={report} />}
    </Stack>
  );

  return (
    <Screen
      title="Tax report"
      scroll={false}
      padded={false}
      footer={
        <Downloads
          key={`${method} ${year}`}
          report={hasDisposals ? report : undefined}
        />
      }>
      <List
        data={disposals}
        keyExtractor={keyOf}
        renderItem={({item}) => (
          <DisposalRow
            disposal={item}
            currency={report.currency}
            onPress={() => setOpenKey(keyOf(item))}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <NoDisposals {...{report, error}} onRetry={refetch} />
        }
        ListFooterComponent={hasDisposals ? <Notes report={report} /> : null}
        contentContainerStyle={styles.list}
      />
      {opened && (
        <DisposalSheet
          disposal={opened}
          currency={report.currency}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {padding: space.l},
  notes: {paddingTop: space.m},
});
