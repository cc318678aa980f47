import {useState} from 'react';
import {
  Button,
  Chip,
  FormField,
  Notice,
  Row,
  Screen,
  Section,
  Text,
} from '../../components';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useServerForm} from '../../hooks/useServerForm';
import {space} from '../../styles';
import {formatCalendarDay} from '../../utils/dates';
import {saveTextFile} from '../../utils/device/files';
import {download} from './download';
import {
  PERIODS,
  dayProblem,
  daysOf,
  lastDayProblem,
  momentsOf,
} from './periods';

const CHIP_GAPS = {columnGap: space.s, rowGap: 0};
const DAY_FIELD = {placeholder: 'DD/MM/YYYY', autoComplete: 'off'};

/** Saves the CSV, and says how that went. */
async function exportStatement(days) {
  const text = await download({
    url: '/statement.csv',
    params: days && momentsOf(days),
  });
  if (!text.trim().includes('\n')) {
    return {tone: 'info', title: 'Nothing moved in this period'};
  }
  const name = `statement-${days?.join('-to-') ?? 'all-time'}.csv`;
  await saveTextFile({name, type: 'text/csv', text});
  return {tone: 'success', title: `Exported ${name}`};
}

export default function Statement() {
  const {offline} = useAccountGate();
  const [period, setPeriod] = useState('all');
  const [outcome, setOutcome] = useState();
  const {control, submit, isSubmitting, failure} = useServerForm(
    {first: '', last: ''},
    async typed => setOutcome(await exportStatement(daysOf(period, typed))),
  );
  const isCustom = period === 'custom';

  function choose(value) {
    setOutcome(undefined);
    setPeriod(value);
  }

  function start() {
    setOutcome(undefined);
    submit();
  }

  return (
    <Screen
      title="Statement"
      footer={
        <Button
          icon="file-download-outline"
          label="Export CSV"
          onPress={start}
          loading={isSubmitting}
          disabled={offline}
        />
      }>
      <Text color="muted">
        Every movement of your cash and coins, with its fee, its value in euros
        and the balance after it. The file opens in any spreadsheet.
      </Text>
      <Section title="Period">
        <Row wrap role="radiogroup" aria-label="Period" style={CHIP_GAPS}>
          {PERIODS.map(({value, label}) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              aria-checked={value === period}
              selected={value === period}
              onPress={() => choose(value)}
            />
          ))}
        </Row>
        {isCustom ? (
          <>
            <FormField
              {...DAY_FIELD}
              control={control}
              name="first"
              label="First day"
              problem={dayProblem}
            />
            <FormField
              {...DAY_FIELD}
              control={control}
              name="last"
              label="Last day"
              problem={lastDayProblem}
              onSubmitEditing={start}
            />
          </>
        ) : (
          <Text>
            {daysOf(period)?.map(formatCalendarDay).join(' to ') ??
              'Since you opened your account'}
          </Text>
        )}
        <Text variant="small" color="muted">
          Days follow your time zone. Times in the file are UTC.
        </Text>
      </Section>
      {failure && <Notice tone="error">{failure}</Notice>}
      {outcome && <Notice {...outcome} />}
    </Screen>
  );
}
