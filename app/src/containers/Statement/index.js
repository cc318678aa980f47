import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {shallowEqual} from 'react-redux';
import {Chip, Notice, Row, Screen, Text} from '../../components';
import {DayField} from '../../components/DayField';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {space} from '../../styles';
import {longRequest} from '../../utils/api';
import {formatCalendarDay} from '../../utils/dates';
import {saveTextFile} from '../../utils/device/files';
import {
  PERIODS,
  dayProblem,
  daysOf,
  lastDayProblem,
  momentsOf,
} from './periods';

const CHIP_GAPS = {columnGap: space.s, rowGap: 0};

/** Saves the CSV, and says how that went, unless the user thought better of it. */
async function exportStatement(days) {
  const text = await longRequest({
    url: '/statement.csv',
    params: days && momentsOf(days),
    stalledMessage:
      'The download stopped. Try again, or choose a shorter period.',
  });
  if (!text.trim().includes('\n')) {
    return {tone: 'info', title: 'Nothing moved in this period'};
  }
  const name = `statement-${days?.join('-to-') ?? 'all-time'}.csv`;
  const isSaved = await saveTextFile({name, type: 'text/csv', text});
  return isSaved && {tone: 'success', title: `Exported ${name}`};
}

export default function Statement() {
  const [period, setPeriod] = useState('all');
  const [outcome, setOutcome] = useState();
  const form = useServerForm({first: '', last: ''}, async typed => {
    setOutcome(undefined);
    const days = daysOf(period, typed);
    setOutcome({days, notice: await exportStatement(days)});
  });
  const chosenDays = daysOf(period, useWatch({control: form.control}));
  const notice = shallowEqual(outcome?.days, chosenDays) && outcome?.notice;

  function choose(value) {
    form.clearErrors();
    setPeriod(value);
  }

  const footer = (
    <>
      {notice && <Notice {...notice} />}
      <SubmitButton
        form={form}
        icon="file-download-outline"
        label="Export CSV"
      />
    </>
  );

  return (
    <Screen title="Statement" footer={footer}>
      <Text color="muted">
        Every movement of your cash and coins, with its fee, its value in euros
        and the balance after it. The file opens in any spreadsheet.
      </Text>
      <Text variant="section" heading>
        Period
      </Text>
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
      {period === 'custom' ? (
        <>
          <DayField
            {...form.field('first', {next: 'last'})}
            label="First day"
            problem={dayProblem}
          />
          <DayField
            {...form.field('last')}
            label="Last day"
            problem={lastDayProblem}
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
    </Screen>
  );
}
