import { t } from 'i18next';
import { string } from 'yup';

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
