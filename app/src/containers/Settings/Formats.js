import {formatFiat} from '@exchange/core/format'; // eslint-disable-line no-restricted-imports -- A sample is nobody's balance.
import {NUMBER_STYLES} from '@exchange/core/numberStyle';
import {useDispatch, useSelector} from 'react-redux';
import {PickerField, Section, Stack} from '../../components';
import {preferencesChanged, selectPreferences} from '../../store/preferences';
import {DATE_STYLES, formatDateTime} from '../../utils/dates';
import {deviceDateStyle, deviceNumberStyle} from '../../utils/device/region';

const SAMPLE_MOMENT = new Date(2027, 11, 31, 14, 30);

const numberSample = name =>
  formatFiat('1234.56', 'EUR', {style: NUMBER_STYLES[name]});
const dateSample = name => formatDateTime(SAMPLE_MOMENT, DATE_STYLES[name]);

const optionsOf = (styles, sampleOf, devicesStyle) => [
  {value: null, label: `As on this device: ${sampleOf(devicesStyle)}`},
  ...Object.keys(styles).map(name => ({value: name, label: sampleOf(name)})),
];

export function Formats() {
  const dispatch = useDispatch();
  const {numberStyle, dateStyle} = useSelector(selectPreferences);
  return (
    <Section title="Numbers and dates">
      <Stack>
        <PickerField
          label="Numbers"
          options={optionsOf(NUMBER_STYLES, numberSample, deviceNumberStyle())}
          value={numberStyle}
          onChange={name => dispatch(preferencesChanged({numberStyle: name}))}
        />
        <PickerField
          label="Dates"
          options={optionsOf(DATE_STYLES, dateSample, deviceDateStyle())}
          value={dateStyle}
          onChange={name => dispatch(preferencesChanged({dateStyle: name}))}
        />
      </Stack>
    </Section>
  );
}
