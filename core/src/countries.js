/** Where customers may live, by name. The codes are ISO 3166-1. */
export const COUNTRIES = [
  {code: 'AL', alpha3: 'ALB', name: 'Albania'},
  {code: 'AD', alpha3: 'AND', name: 'Andorra'},
  {code: 'AT', alpha3: 'AUT', name: 'Austria'},
  {code: 'BE', alpha3: 'BEL', name: 'Belgium'},
  {code: 'BA', alpha3: 'BIH', name: 'Bosnia and Herzegovina'},
  {code: 'BG', alpha3: 'BGR', name: 'Bulgaria'},
  {code: 'HR', alpha3: 'HRV', name: 'Croatia'},
  {code: 'CY', alpha3: 'CYP', name: 'Cyprus'},
  {code: 'CZ', alpha3: 'CZE', name: 'Czechia'},
  {code: 'DK', alpha3: 'DNK', name: 'Denmark'},
  {code: 'EE', alpha3: 'EST', name: 'Estonia'},
  {code: 'FI', alpha3: 'FIN', name: 'Finland'},
  {code: 'FR', alpha3: 'FRA', name: 'France'},
  {code: 'DE', alpha3: 'DEU', name: 'Germany'},
  {code: 'GI', alpha3: 'GIB', name: 'Gibraltar'},
  {code: 'GR', alpha3: 'GRC', name: 'Greece'},
  {code: 'HU', alpha3: 'HUN', name: 'Hungary'},
  {code: 'IS', alpha3: 'ISL', name: 'Iceland'},
  {code: 'IE', alpha3: 'IRL', name: 'Ireland'},
  {code: 'IT', alpha3: 'ITA', name: 'Italy'},
  {code: 'LV', alpha3: 'LVA', name: 'Latvia'},
  {code: 'LI', alpha3: 'LIE', name: 'Liechtenstein'},
  {code: 'LT', alpha3: 'LTU', name: 'Lithuania'},
  {code: 'LU', alpha3: 'LUX', name: 'Luxembourg'},
  {code: 'MT', alpha3: 'MLT', name: 'Malta'},
  {code: 'MD', alpha3: 'MDA', name: 'Moldova'},
  {code: 'MC', alpha3: 'MCO', name: 'Monaco'},
  {code: 'ME', alpha3: 'MNE', name: 'Montenegro'},
  {code: 'NL', alpha3: 'NLD', name: 'Netherlands'},
  {code: 'MK', alpha3: 'MKD', name: 'North Macedonia'},
  {code: 'NO', alpha3: 'NOR', name: 'Norway'},
  {code: 'PL', alpha3: 'POL', name: 'Poland'},
  {code: 'PT', alpha3: 'PRT', name: 'Portugal'},
  {code: 'RO', alpha3: 'ROU', name: 'Romania'},
  {code: 'SM', alpha3: 'SMR', name: 'San Marino'},
  {code: 'RS', alpha3: 'SRB', name: 'Serbia'},
  {code: 'SK', alpha3: 'SVK', name: 'Slovakia'},
  {code: 'SI', alpha3: 'SVN', name: 'Slovenia'},
  {code: 'ES', alpha3: 'ESP', name: 'Spain'},
  {code: 'SE', alpha3: 'SWE', name: 'Sweden'},
  {code: 'CH', alpha3: 'CHE', name: 'Switzerland'},
  {code: 'UA', alpha3: 'UKR', name: 'Ukraine'},
  {code: 'GB', alpha3: 'GBR', name: 'United Kingdom'},
  {code: 'VA', alpha3: 'VAT', name: 'Vatican City'},
];

export const COUNTRY_CODES = COUNTRIES.map(({code}) => code);

const OUTSIDE_EEA = 'AL AD BA GI MD MC ME MK SM RS CH UA GB VA'.split(' ');

export const EEA_CODES = COUNTRY_CODES.filter(
  code => !OUTSIDE_EEA.includes(code),
);

export const countryOf = code =>
  COUNTRIES.find(country => country.code === code);
