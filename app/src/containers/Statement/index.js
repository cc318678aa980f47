import {parseDay} from '@exchange/core/days';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Chip, Notice, Row, Screen, Stack, Text} from '../../components';
import {DayField} from '../../components/DayField';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {useToday} from '../../hooks/useToday';
import {space} from '../../styles';
import {formatCalendarDay} from '../../utils/dates';
import {FORMATS, exportAs} from './formats';
import {dayProblem, lastDayProblem, presetsOn} from './periods';

const CHOOSE_DATES = {label: 'Choose dates'};
const CHIP_GAPS = {columnGap: space.s, rowGap: 0};

const Options = ({title, options, chosen, onChoose, children}) => (
  <Stack gap={space.s}>
    <Text variant="section" heading>
      {title}
    </Text>
    <Row wrap role="radiogroup" aria-label={title} style={CHIP_GAPS}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={option.label === chosen.label}
          selected={option.label === chosen.label}
          onPress={() => onChoose(option)}
        />
      ))}
    </Row>
    {children}
  </Stack>
);

export default function Statement() {
  const presets = presetsOn(useToday());
  const [period, setPeriod] = useState(presets[0]);
  const [format, setFormat] = useState(FORMATS[0]);
  const [outcome, setOutcome] = useState();
  const daysOf = ({first, last}) =>
    period === CHOOSE_DATES ? [first, last].map(parseDay) : period.days;
  const choiceOf = typed => `${format.label} ${daysOf(typed)}`;
  const form = useServerForm({first: '', last: ''}, async typed => {
    setOutcome(undefined);
    setOutcome({
      choice: choiceOf(typed),
      notice: await exportAs(format, daysOf(typed)),
    });
  });
  const choice = choiceOf(useWatch({control: form.control}));
  const notice = outcome?.choice === choice && outcome.notice;

  const choosing = set => option => {
    form.clearErrors();
    set(option);
  };

  const footer = (
    <>
      {notice && <Notice {...notice} />}
      <SubmitButton
        form={form}
        icon="file-download-outline"
        label={format.action}
      />
    </>
  );

  return (
    <Screen title="Statement" footer={footer}>
      <Options
        title="Format"
        options={FORMATS}
        chosen={format}
        onChoose={choosing(setFormat)}>
        <Text color="muted">{format.detail}</Text>
      </Options>
      <Options
        title="Period"
        options={[...presets, CHOOSE_DATES]}
        chosen={period}
        onChoose={choosing(setPeriod)}>
        {period === CHOOSE_DATES ? (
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
            {period.days?.map(formatCalendarDay).join(' to ') ??
              'Since you opened your account'}
          </Text>
        )}
        <Text variant="small" color="muted">
          Days follow your time zone. Times in the file are UTC.
        </Text>
      </Options>
    </Screen>
  );
}
