import { t } from 'i18next';
import { array, object, string } from 'yup';

import type { PromoCodeCreate, PromoCodeResponse } from '@/api';
import { type LocalDate, shiftDate } from '@/lib/dates';
import { parseMoney } from '@/lib/money';
import { parsePercentage } from '@/lib/numbers';
import { createIntegerSchema, positiveMoneySchema } from '@/lib/validation';

const MAX_USE_COUNT = 100_000;
const DEFAULT_DAY_COUNT = 30;

export type PromoCodeValues = {
  code: string;
  unit: 'percent' | 'amount';
  size: string;
  hasStart: boolean;
  startsOn: LocalDate;
  hasEnd: boolean;
  endsOn: LocalDate;
  hasLimit: boolean;
  maxUseCount: string;
  coversAllActivities: boolean;
  activityIds: string[];
  archived: boolean;
};

export const CONDITIONS_SCHEMA = object({
  endsOn: string().test(
    'notBeforeStart',
    () => t('openingHours.endBeforeStart'),
    (endsOn = '', { parent }) => {
      const { hasStart, hasEnd, startsOn } = parent as PromoCodeValues;
      return !hasStart || !hasEnd || endsOn >= startsOn;
    },
  ),
  maxUseCount: string().when('hasLimit', {
    is: true,
    then: () => createIntegerSchema(1, MAX_USE_COUNT),
  }),
  activityIds: array().when('coversAllActivities', {
    is: false,
    then: (schema) => schema.min(1, () => t('promoCodes.form.noActivity')),
  }),
});

export const NEW_CODE_SCHEMA = CONDITIONS_SCHEMA.shape({
  code: string().test(
    'code',
    () => t('promoCodes.form.invalidCode'),
    (text = '') =>
      /^[a-z\d-]{3,24}$/i.test(text.normalize('NFD').replace(/[\s\u0300-\u036f]/g, '')),
  ),
  size: string().when('unit', ([unit], schema) =>
    unit === 'percent'
      ? schema.test(
          'percent',
          () => t('promoCodes.form.invalidPercent'),
          (text = '') =>
            /^\d+(\.\d{1,2})?$/.test(parsePercentage(text) ?? '') &&
            Number(parsePercentage(text)) > 0,
        )
      : positiveMoneySchema,
  ),
});

export function toValues(today: LocalDate, promoCode?: PromoCodeResponse): PromoCodeValues {
  const { startsOn, endsOn, maxUseCount, activityIds = [], archived = false } = promoCode ?? {};
  return {
    code: '',
    unit: 'percent',
    size: '',
    hasStart: Boolean(startsOn),
    startsOn: startsOn ?? today,
    hasEnd: Boolean(endsOn),
    endsOn: endsOn ?? shiftDate(startsOn ?? today, DEFAULT_DAY_COUNT),
    hasLimit: Boolean(maxUseCount),
    maxUseCount: String(maxUseCount ?? ''),
    coversAllActivities: activityIds.length === 0,
    activityIds,
    archived,
  };
}

type Conditions = Pick<PromoCodeCreate, 'startsOn' | 'endsOn' | 'maxUseCount' | 'activityIds'>;

export function toConditions(values: PromoCodeValues): Conditions {
  return {
    startsOn: values.hasStart ? values.startsOn : null,
    endsOn: values.hasEnd ? values.endsOn : null,
    maxUseCount: values.hasLimit ? Number(values.maxUseCount) : null,
    activityIds: values.coversAllActivities ? [] : values.activityIds,
  };
}

export function toNewPromoCode(values: PromoCodeValues, locationId: string): PromoCodeCreate {
  const size =
    values.unit === 'percent'
      ? { percent: parsePercentage(values.size) }
      : { amountCents: parseMoney(values.size) };
  return { locationId, code: values.code, ...size, ...toConditions(values) };
}
