import { t } from 'i18next';
import { object, string } from 'yup';

import type { Language, WidgetSettingsResponse, WidgetSettingsUpdate } from '@/api';
import { HEX_COLOR_PATTERN } from '@/lib/colors';
import { webAddressSchema } from '@/lib/validation';

import {
  buildDepositRule,
  createDepositValues,
  DEPOSIT_SCHEMAS,
  type DepositValues,
} from './depositValues';

type UnconvertedField =
  | 'accentColor'
  | 'activityIds'
  | 'enabled'
  | 'paymentMode'
  | 'primaryColor'
  | 'sellsGiftCards'
  | 'sendsReminders'
  | 'version';

export type FormValues = Pick<WidgetSettingsResponse, UnconvertedField> &
  DepositValues & {
    leadTimeMin: string;
    termsUrl: string;
    moveCutoffHours: string | null;
    cancelCutoffHours: string | null;
  };

const colorSchema = string()
  .required(() => t('validation.required'))
  .matches(HEX_COLOR_PATTERN, () => t('onlineBooking.colorInvalid'));

export const SCHEMA = object({
  primaryColor: colorSchema,
  accentColor: colorSchema,
  termsUrl: webAddressSchema,
  ...DEPOSIT_SCHEMAS,
});

export function createFormValues(settings: WidgetSettingsResponse, language: Language): FormValues {
  return {
    version: settings.version,
    enabled: settings.enabled,
    activityIds: settings.activityIds,
    primaryColor: settings.primaryColor,
    accentColor: settings.accentColor,
    paymentMode: settings.paymentMode,
    sellsGiftCards: settings.sellsGiftCards,
    sendsReminders: settings.sendsReminders,
    leadTimeMin: String(settings.leadTimeMin),
    termsUrl: settings.termsUrl ?? '',
    moveCutoffHours: settings.moveCutoffHours?.toString() ?? null,
    cancelCutoffHours: settings.cancelCutoffHours?.toString() ?? null,
    ...createDepositValues(settings.deposit, language),
  };
}

export function buildUpdate(values: FormValues): WidgetSettingsUpdate {
  const { depositKind, depositPercent, depositAmount, isDepositRefundable, ...otherValues } =
    values;
  return {
    ...otherValues,
    leadTimeMin: Number(values.leadTimeMin),
    termsUrl: values.termsUrl.trim() || null,
    moveCutoffHours: values.moveCutoffHours === null ? null : Number(values.moveCutoffHours),
    cancelCutoffHours: values.cancelCutoffHours === null ? null : Number(values.cancelCutoffHours),
    // An omitted deposit is unchanged.
    deposit:
      values.paymentMode === 'on_site'
        ? undefined
        : buildDepositRule({ depositKind, depositPercent, depositAmount, isDepositRefundable }),
  };
}
