import { t } from 'i18next';
import { string, type StringSchema } from 'yup';

import { parseMoney } from './money';
import { parseClockTime, parsePercentage } from './numbers';

/** Field rules that forms share. Messages are functions, so that they follow the language. */
export const requiredTextSchema = string()
  .trim()
  .max(200, () => t('validation.tooLong'))
  .required(() => t('validation.required'));

export const emailSchema = string()
  .trim()
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/, {
    message: () => t('validation.email'),
    excludeEmptyString: true,
  });

export const requiredEmailSchema = emailSchema.required(() => t('validation.email'));

export const phoneSchema = string()
  .trim()
  .matches(/^\+?[\d\s()./-]{4,30}$/, {
    message: () => t('validation.phone'),
    excludeEmptyString: true,
  });

export const moneySchema = string().test(
  'money',
  () => t('validation.amount'),
  (text) => parseMoney(text ?? '') !== null,
);

export const positiveMoneySchema = string().test(
  'positiveMoney',
  () => t('validation.amount'),
  (text) => Boolean(parseMoney(text ?? '')),
);

export const percentageSchema = string().test(
  'percentage',
  () => t('validation.percentage'),
  (text) => parsePercentage(text ?? '') !== null,
);

export const clockTimeSchema = string().test(
  'clockTime',
  () => t('validation.time'),
  (text) => parseClockTime(text ?? '') !== null,
);

export function createIntegerSchema(min: number, max: number): StringSchema {
  return string().test(
    'integer',
    () => t('validation.integer', { min, max }),
    (text = '') => /^-?\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max,
  );
}

export const webAddressSchema = string()
  .trim()
  .matches(/^https?:\/\/[^\s/]+\S*$/i, {
    message: () => t('validation.webAddress'),
    excludeEmptyString: true,
  });
