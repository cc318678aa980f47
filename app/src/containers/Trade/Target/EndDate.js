import {parseDay} from '@exchange/core/days';
import {addDays, addMonths, endOfDay, parseISO} from 'date-fns';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'react-redux';
import {Divided, Icon, ListRow, Sheet, Text} from '../../../components';
import {DayField} from '../../../components/DayField';
import {SubmitButton} from '../../../components/SubmitButton';
import {useServerForm} from '../../../hooks/useServerForm';
import {size} from '../../../styles';
import {formatDate, formatWeekday} from '../../../utils/dates';
import {selectNow} from '../selectNow';

const SPANS = {
  Today: now => now,
  'In a week': now => addDays(now, 7),
  'In a month': now => addMonths(now, 1),
  'In three months': now => addMonths(now, 3),
};

const endOf = day => endOfDay(day).toISOString();

function EndChoices({onChoose}) {
  const now = selectNow(useStore().getState());
  const form = useServerForm({day: ''}, ({day}) =>
    onChoose(endOf(parseISO(parseDay(day)))),
  );

  function dayProblem(text) {
    const day = parseDay(text);
    if (!day) return 'Enter a date, such as 31/12/2030';
    if (endOfDay(parseISO(day)) < now) return 'That day has passed';
  }

  return (
    <>
      <Divided>
        <ListRow
          title="No end date"
          detail="It stays open until you cancel it"
          onPress={() => onChoose(null)}
        />
        {Object.entries(SPANS).map(([title, dayFrom]) => (
          <ListRow
            key={title}
            title={title}
            detail={`Until the end of ${formatWeekday(dayFrom(now))}`}
            onPress={() => onChoose(endOf(dayFrom(now)))}
          />
        ))}
      </Divided>
      <DayField
        {...form.field('day')}
        label="Another day"
        problem={dayProblem}
      />
      <SubmitButton form={form} kind="tinted" label="Use this day" />
    </>
  );
}

/** The day after which an order that was never met gives its funds back. */
export function EndDate({value, onChange}) {
  const [isChoosing, setChoosing] = useState(false);
  const shown = value ? formatDate(value) : 'None';

  function choose(moment) {
    onChange(moment);
    setChoosing(false);
  }

  return (
    <>
      <ListRow
        chevron
        left={<Icon name="calendar-blank-outline" color="muted" />}
        title={
          <Text>
            End date{' '}
            <Text variant="small" color="muted">
              (optional)
            </Text>
          </Text>
        }
        right={
          <Text weight="semibold" color="link">
            {shown}
          </Text>
        }
        label={`End date: ${shown}`}
        onPress={() => setChoosing(true)}
        style={styles.row}
      />
      <Sheet
        visible={isChoosing}
        title="End date"
        onClose={() => setChoosing(false)}>
        <EndChoices onChoose={choose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: size.target, paddingVertical: 0, marginVertical: -4},
});
