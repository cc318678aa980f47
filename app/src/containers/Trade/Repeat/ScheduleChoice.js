import {PLAN_INTERVALS} from '@exchange/core/plans';
import {format, setDate, setDay} from 'date-fns';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, PickerField, Row, Text} from '../../../components';
import {useTextScale} from '../../../styles';
import {formatClock} from '../../../utils/plans';

const LEAST_ROOM_FOR_FIELD = 140;
const SHORTEST_MONTH = 28;
const A_LONG_MONTH = new Date(2001, 0, 1);

const INTERVAL_NAMES = {
  day: 'Day',
  week: 'Week',
  fortnight: '2 weeks',
  month: 'Month',
};

const upTo = count => Array.from({length: count}, (_, at) => at + 1);

const WEEKDAYS = upTo(7).map(day => ({
  value: day % 7,
  label: format(setDay(A_LONG_MONTH, day), 'EEEE'),
}));
const MONTH_DAYS = upTo(31).map(day => ({
  value: day,
  label: format(setDate(A_LONG_MONTH, day), 'do'),
  detail:
    day > SHORTEST_MONTH ? 'Or the last day of a shorter month' : undefined,
}));
const HOURS = upTo(24).map(hour => `${String(hour - 1).padStart(2, '0')}:00`);

export const ScheduleChoice = memo(function ScheduleChoice({
  onChange,
  ...schedule
}) {
  const {every, time} = schedule;
  const field = [
    styles.grow,
    {flexBasis: LEAST_ROOM_FOR_FIELD * useTextScale()},
  ];
  const [dayField, days] =
    every === 'month' ? ['monthDay', MONTH_DAYS] : ['weekday', WEEKDAYS];
  const times = [...new Set([...HOURS, time])].sort();
  const set = name => value => onChange({...schedule, [name]: value});
  return (
    <>
      <View>
        <Text variant="label">Every</Text>
        <Row wrap role="radiogroup" aria-label="Every" style={styles.chips}>
          {PLAN_INTERVALS.map(interval => (
            <Chip
              key={interval}
              quiet
              role="radio"
              aria-checked={interval === every}
              label={INTERVAL_NAMES[interval]}
              selected={interval === every}
              onPress={() => set('every')(interval)}
              style={styles.grow}
            />
          ))}
        </Row>
      </View>
      <Row wrap>
        {every !== 'day' && (
          <View style={field}>
            <PickerField
              label="Day"
              options={days}
              value={schedule[dayField]}
              onChange={set(dayField)}
            />
          </View>
        )}
        <View style={field}>
          <PickerField
            label="Time"
            options={times.map(value => ({value, label: formatClock(value)}))}
            value={time}
            onChange={set('time')}
          />
        </View>
      </Row>
    </>
  );
});

const styles = StyleSheet.create({grow: {flexGrow: 1}, chips: {rowGap: 0}});
