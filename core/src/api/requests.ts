import { boolean, object, string } from 'yup';
import { SERIES_KINDS } from '../benchmarks/benchmarkCurve';
import { BOUNDS } from './bounds';
import { exactObject, nameField, rule, textField } from './fields';
import { INSTITUTION_KINDS, LANGUAGES } from './replies';

export const tidyEmail = (email: string) => email.trim().toLowerCase();

const emailFormat = string().email().max(BOUNDS.emailLength);
const email = string()
  .required('required')
  .test(
    rule('email_invalid', (text: string) => text.includes('@') && emailFormat.isValidSync(tidyEmail(text))),
  );
const password = string().required('required').max(BOUNDS.longestPassword, 'password_too_long');
const newPassword = password.min(BOUNDS.shortestPassword, 'password_too_short');

export const signInSchema = exactObject({ email, password });
export const signUpSchema = exactObject({ email, password: newPassword });
export const resetRequestSchema = exactObject({ email, locale: string().oneOf(LANGUAGES) });
export const resetConfirmSchema = exactObject({ email, code: nameField(), password: newPassword });

export const userChangesSchema = exactObject({
  locale: string().oneOf(LANGUAGES),
  notifySync: boolean(),
  notifyDigest: boolean(),
  pushToken: textField(4096).nullable(),
});

const CODE_PATTERN = /^[A-Za-z0-9_-]{1,20}$/;

export const institutionSchema = exactObject({
  name: nameField(),
  kind: string().required('required').oneOf(INSTITUTION_KINDS),
  connectorCode: string()
    .nullable()
    .matches(CODE_PATTERN, { message: 'code_invalid', excludeEmptyString: true }),
  logoUrl: textField(500).nullable().url('invalid'),
  active: boolean(),
});

export const seriesSchema = object({
  code: string().required('required').matches(CODE_PATTERN, 'code_invalid'),
  name: textField(),
  kind: string().required('required').oneOf(SERIES_KINDS),
});
