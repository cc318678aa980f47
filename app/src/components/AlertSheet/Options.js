import {MOVE_WINDOWS} from '@exchange/core/alerts';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Divided, Row, Segmented, SwitchRow, Text} from '..';
import {selectChangedUser} from '../../store/userChanges';
import {space} from '../../styles';

const SIDES = [
  {value: 'above', label: 'Above'},
  {value: 'below', label: 'Below'},
];
const WAYS = [
  {value: 'above', label: 'Up'},
  {value: 'below', label: 'Down'},
  {value: 'either', label: 'Either'},
];
const WINDOWS = Object.entries(MOVE_WINDOWS).map(([value, {name}]) => ({
  value,
  label: name,
}));
const TIMES = [
  {value: false, label: 'Once'},
  {value: true, label: 'Every time'},
];

const Option = ({form, name, label, options}) => (
  <Row justify="space-between" wrap style={styles.option}>
    <Text style={styles.label}>{label}</Text>
    <Segmented
      {...{label, options}}
      value={form.values[name]}
      onChange={form.choose(name)}
      style={styles.choice}
    />
  </Row>
);

function addressNote({email, emailConfirmed, notifications}) {
  if (notifications.email === false || !notifications.alert)
    return 'Switched off in Settings';
  return emailConfirmed ? email : `${email}, once you confirm it`;
}

export function Options({form}) {
  const user = useSelector(selectChangedUser);
  const isMove = form.values.kind === 'move';
  return (
    <Divided>
      {isMove ? (
        <Option form={form} name="way" label="Direction" options={WAYS} />
      ) : (
        <Option form={form} name="side" label="When it is" options={SIDES} />
      )}
      {isMove && (
        <Option form={form} name="within" label="Within" options={WINDOWS} />
      )}
      <Option form={form} name="repeat" label="Tell me" options={TIMES} />
      <SwitchRow
        title="Also by e-mail"
        detail={addressNote(user)}
        value={form.values.email}
        onChange={form.choose('email')}
      />
    </Divided>
  );
}

const styles = StyleSheet.create({
  option: {paddingVertical: 6, rowGap: space.xs},
  label: {minWidth: 72},
  choice: {flexGrow: 1, flexShrink: 1, minWidth: '66%'},
});
