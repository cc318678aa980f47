import {countryProblem} from '@exchange/core/accounts';
import {COUNTRIES} from '@exchange/core/countries';
import {useController} from 'react-hook-form';
import {PickerField} from '../../components';

/** What people also call their country, where a search in English would miss it. */
// prettier-ignore
const ALIASES = {
  AL: ['Shqipëria'], AT: ['Österreich'], BA: ['Bosna i Hercegovina'],
  BE: ['België', 'Belgique'], BG: ['България'], CH: ['Schweiz', 'Suisse', 'Svizzera'],
  CY: ['Κύπρος'], CZ: ['Česko', 'Czech Republic'], DE: ['Deutschland'], DK: ['Danmark'],
  EE: ['Eesti'], ES: ['España'], FI: ['Suomi'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  GR: ['Ελλάδα', 'Hellas'], HR: ['Hrvatska'], HU: ['Magyarország'], IE: ['Éire'],
  IS: ['Ísland'], IT: ['Italia'], LT: ['Lietuva'], LV: ['Latvija'], ME: ['Crna Gora'],
  MK: ['Македонија'], NL: ['Nederland', 'Holland'], NO: ['Norge'], PL: ['Polska'],
  RS: ['Srbija', 'Србија'], SE: ['Sverige'], SI: ['Slovenija'], SK: ['Slovensko'],
  UA: ['Україна'],
};

const OPTIONS = COUNTRIES.map(({code, name}) => ({
  value: code,
  label: name,
  aliases: ALIASES[code],
}));

export function CountryField({control}) {
  const {
    field: {ref, value, onChange},
    fieldState: {error},
  } = useController({
    control,
    name: 'country',
    rules: {validate: code => countryProblem(code) ?? true},
  });
  return (
    <PickerField
      searchable
      label="Country"
      placeholder="Where you live"
      options={OPTIONS}
      error={error?.message}
      {...{ref, value, onChange}}
    />
  );
}
