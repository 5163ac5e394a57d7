import { BOUNDS } from './bounds';

/** Every error that the API or a form can give, in English. The app translates by code. */
export const PROBLEM_MESSAGES = {
  required: 'Fill this in',
  invalid: 'This value is not valid',
  unknown_field: 'The request has a field that is not known',
  text_too_long: `Use at most ${BOUNDS.textLength} characters`,
  must_be_positive: 'Must be more than zero',
  must_not_be_negative: 'Cannot be negative',
  too_large: 'This is more than the largest amount allowed',
  too_many_decimals: 'This has too many decimal places',
  too_many_items: 'This is more than one holding can have',
  not_a_number: 'Type a number',
  ambiguous_number: 'This could be read in two ways. Use the decimal separator of your language',
  not_a_date: 'This is not a date that exists',
  ambiguous_date: 'The day and the month could be either way round. Spell the month, as in 5 Mar 2026',
  date_in_future: 'The date cannot be after today',
  date_too_early: `The date cannot be before ${BOUNDS.earliestDate.slice(0, 4)}`,
  date_before_start: 'The date cannot be before the start date',
  date_repeated: 'This date already has a value',
  range_reversed: 'The end must be after the start',
  ticker_invalid: 'Use up to 12 letters, digits or dots',
  institution_required: 'Choose or type an institution',
  institution_unknown: 'This institution is not on the list',
  units_required: 'Stocks, ETFs and REITs are kept in units',
  sell_exceeds_held: 'Sell exceeds quantity held',
  split_invalid: 'A split needs two different whole numbers',
  balance_needed: 'This is more than the known balance. Say what is left after it',
  account_full: 'The account has reached its limit of holdings, transactions or institutions',
  version_conflict: 'This holding was changed on another device. Reload it and try again',
  already_saved: 'This request was already saved, with other values',
  holding_synced: 'A synced holding cannot be changed',
  email_invalid: 'Type a valid e-mail address',
  email_taken: 'This e-mail already has an account',
  password_too_short: `Use at least ${BOUNDS.shortestPassword} characters`,
  password_too_long: `Use at most ${BOUNDS.longestPassword} characters`,
  wrong_credentials: 'Wrong e-mail or password',
  too_many_attempts: 'Too many failed attempts. Try again in 15 minutes',
  reset_code_invalid: 'This code is wrong or has expired',
  unauthorized: 'Sign in again',
  forbidden: 'Only the operator can do this',
  not_found: 'This was not found',
  bad_request: 'The request could not be read',
  body_too_large: 'This is larger than the limit',
  rate_limited: 'Too many requests. Try again in a minute',
  file_refused: 'The file could not be read',
  series_kind_differs: 'A series with this code already exists, of the other kind',
  code_invalid: 'Use up to 20 letters, digits, dashes or underscores',
  name_taken: 'This name is already on the list',
  no_connector: 'This institution cannot be linked',
  consent_not_given: 'The link was not authorised',
  consent_timed_out: 'The institution did not confirm the link in time',
  consent_expired: 'The consent has expired',
  connector_failed: 'The institution did not answer properly',
  sync_partial: 'The institution sent only part of the data',
  sync_too_soon: 'Try again in a few minutes',
  reconnect_needed: 'Reconnect this institution first',
  unavailable: 'The service is unavailable. Try again shortly',
  internal: 'Something went wrong on our side',
} as const;

export type ProblemCode = keyof typeof PROBLEM_MESSAGES;

export const isProblemCode = (code: unknown): code is ProblemCode =>
  typeof code === 'string' && Object.prototype.hasOwnProperty.call(PROBLEM_MESSAGES, code);

export type FieldProblems = Record<string, ProblemCode>;

/** Input that breaks a rule. Its code and message are those of the first field at fault. */
export class InvalidInput extends Error {
  readonly fields: FieldProblems;
  readonly code: ProblemCode;

  constructor(fields: FieldProblems) {
    const [code] = Object.values(fields);
    super(PROBLEM_MESSAGES[code]);
    this.fields = fields;
    this.code = code;
  }
}
