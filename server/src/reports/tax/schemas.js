import {CURRENCIES} from '@exchange/core/assets';
import {MATCH_RULES, TAX_METHODS} from '@exchange/core/tax/methods';
import {
  BOOLEAN,
  INTEGER,
  STRING,
  choice,
  file,
  listOf,
  nullable,
  object,
  replies,
  text,
} from '../../platform/schemas.js';
import {CSV, PDF} from '../files.js';

const method = choice(Object.keys(TAX_METHODS));
const currency = choice(CURRENCIES);
const RULES = {method, timeZone: text(64)};
const WHICH_REPORT = {
  ...RULES,
  year: {type: 'integer', minimum: 2009, maximum: 2200},
};

const MATCH = object(
  {rule: choice(Object.keys(MATCH_RULES)), amount: STRING, cost: STRING},
  {acquiredOn: STRING, reference: STRING, isOverAYear: BOOLEAN},
);

export const DISPOSAL = object({
  time: STRING,
  asset: STRING,
  reference: STRING,
  amount: STRING,
  proceeds: STRING,
  cost: STRING,
  fee: STRING,
  gain: STRING,
  isProvisional: BOOLEAN,
  needsCost: BOOLEAN,
  matches: listOf(MATCH),
});

export const SUMMARY = object(
  {
    method,
    currency,
    year: INTEGER,
    firstYear: INTEGER,
    currentYear: INTEGER,
    timeZone: STRING,
    from: STRING,
    to: STRING,
    proceeds: STRING,
    costs: STRING,
    gains: STRING,
    losses: STRING,
    net: STRING,
    disposalCount: INTEGER,
    depositsWithoutCost: listOf(
      object({reference: STRING, asset: STRING, amount: STRING, time: STRING}),
    ),
    notes: listOf(STRING),
  },
  {netHeldOverAYear: STRING},
);

export const TAX_REPORT = {
  summary: 'A tax year’s gains, with each disposal or only the `latest`',
  querystring: object(
    {},
    {...WHICH_REPORT, latest: {type: 'integer', minimum: 0}},
  ),
  response: replies({
    ...SUMMARY,
    required: [...SUMMARY.required, 'disposals'],
    properties: {...SUMMARY.properties, disposals: listOf(DISPOSAL)},
  }),
};

export const TAX_REPORT_CSV = {
  summary: 'A tax year’s disposals, as CSV',
  querystring: object({}, WHICH_REPORT),
  response: file(CSV),
};

export const TAX_REPORT_PDF = {
  summary: 'A tax year’s report, as PDF',
  querystring: object({}, WHICH_REPORT),
  response: file(PDF),
};

export const SALE_PREVIEW = {
  summary: 'The gain that a quoted sale or conversion would realise',
  body: object({quoteToken: text(2000)}, RULES),
  response: replies(
    object(
      {
        method,
        currency,
        gain: STRING,
        isProvisional: BOOLEAN,
        needsCost: BOOLEAN,
      },
      {
        gainHeldOverAYear: STRING,
        nextOverAYear: nullable(object({day: STRING, amount: STRING})),
      },
    ),
  ),
};
