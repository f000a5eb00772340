import { t } from 'i18next';
import { array, object, string } from 'yup';

import type { PriceRule, TicketTypeResponse } from '@/api';
import { WEEKDAYS } from '@/features/opening-hours';
import type { LocalDate } from '@/lib/dates';
import type { Language } from '@/lib/language';
import { formatMoneyInput, parseMoney } from '@/lib/money';
import { parseClockTime } from '@/lib/numbers';
import {
  clockTimeSchema,
  createIntegerSchema,
  moneySchema,
  requiredTextSchema,
} from '@/lib/validation';

const MAX_PARTY_SIZE = 2000;

/** `prices` has one text for each of the form's ticket types, in their order. */
export type TierValues = { minPartySize: string; prices: string[] };

export type RuleValues = {
  name: string;
  hasSeason: boolean;
  startDate: LocalDate | null;
  endDate: LocalDate | null;
  repeatsYearly: boolean;
  weekdays: number[];
  hasHours: boolean;
  startTime: string;
  endTime: string;
  /** The first is for a party of any size. */
  tiers: TierValues[];
};

function findEndDateError(values: RuleValues): string | undefined {
  const { hasSeason, startDate, endDate, repeatsYearly } = values;
  if (!hasSeason) return undefined;
  if (!endDate) return t('validation.required');
  if (!startDate) return undefined;
  if (endDate < startDate) return t('openingHours.endBeforeStart');
  const nextStartDate = `${Number(startDate.slice(0, 4)) + 1}${startDate.slice(4)}`;
  return repeatsYearly && endDate >= nextStartDate ? t('pricing.editor.seasonTooLong') : undefined;
}

const TIER_SCHEMA = object({
  minPartySize: createIntegerSchema(1, MAX_PARTY_SIZE),
  prices: array(string().when((_, schema, { value }) => (value?.trim() ? moneySchema : schema))),
});

export const RULE_SCHEMA = object({
  name: requiredTextSchema,
  weekdays: array().min(1, () => t('openingHours.weekdaysRequired')),
  startDate: string()
    .nullable()
    .when('hasSeason', {
      is: true,
      then: (schema) => schema.required(() => t('validation.required')),
    }),
  endDate: string()
    .nullable()
    .test('endDate', (_, { parent, createError }) => {
      const message = findEndDateError(parent);
      return !message || createError({ message });
    }),
  startTime: string().when('hasHours', { is: true, then: () => clockTimeSchema }),
  endTime: string().when('hasHours', {
    is: true,
    then: () =>
      clockTimeSchema.test(
        'differsFromStart',
        () => t('pricing.editor.sameTime'),
        (text = '', { parent }) => parseClockTime(text) !== parseClockTime(parent.startTime ?? ''),
      ),
  }),
  tiers: array(TIER_SCHEMA)
    .test('distinctSizes', (tiers = [], { createError }) => {
      const sizes = tiers.map(({ minPartySize }) => Number(minPartySize));
      const index = sizes.findIndex((size, sizeIndex) => sizes.indexOf(size) < sizeIndex);
      const message = t('pricing.editor.repeatedSize');
      return index < 0 || createError({ path: `tiers[${index}].minPartySize`, message });
    })
    .test('hasPrices', (tiers = [], { createError }) => {
      // The first tier may stay empty when the rule is only for larger parties.
      const index = tiers.findIndex(
        ({ prices = [] }, tierIndex) =>
          (tierIndex > 0 || tiers.length === 1) && !prices.some((text) => text?.trim()),
      );
      const message = t('pricing.editor.priceRequired');
      return index < 0 || createError({ path: `tiers[${index}].prices[0]`, message });
    }),
});

export function createRuleValues(
  rule: PriceRule | undefined,
  ticketTypes: readonly TicketTypeResponse[],
  language: Language,
): RuleValues {
  const prices = rule?.prices ?? [];
  const sizes = [...new Set([1, ...prices.map(({ minPartySize = 1 }) => minPartySize)])];
  const formatPrice = (id: string, size: number): string => {
    const price = prices.find((row) => row.ticketTypeId === id && row.minPartySize === size);
    return price ? formatMoneyInput(price.priceCents, language) : '';
  };
  return {
    name: rule?.name ?? '',
    hasSeason: Boolean(rule?.startDate ?? rule?.endDate),
    startDate: rule?.startDate ?? null,
    endDate: rule?.endDate ?? null,
    repeatsYearly: rule?.repeatsYearly ?? false,
    weekdays: rule?.weekdays ?? WEEKDAYS,
    hasHours: Boolean(rule?.startTime),
    startTime: rule?.startTime ?? '18:00',
    endTime: rule?.endTime ?? '23:00',
    tiers: sizes
      .sort((first, second) => first - second)
      .map((size) => ({
        minPartySize: String(size),
        prices: ticketTypes.map(({ id }) => formatPrice(id, size)),
      })),
  };
}

export function toPriceRule(
  values: RuleValues,
  ticketTypes: readonly TicketTypeResponse[],
): PriceRule {
  const { name, weekdays, startDate, endDate, repeatsYearly } = values;
  return {
    name,
    weekdays,
    ...(values.hasSeason && { startDate, endDate, repeatsYearly }),
    ...(values.hasHours && {
      startTime: parseClockTime(values.startTime),
      endTime: parseClockTime(values.endTime),
    }),
    prices: values.tiers.flatMap((tier) =>
      ticketTypes.flatMap(({ id }, index) => {
        const priceCents = parseMoney(tier.prices[index] ?? '');
        const minPartySize = Number(tier.minPartySize);
        return priceCents === null ? [] : { ticketTypeId: id, minPartySize, priceCents };
      }),
    ),
  };
}

/** A new rule outranks the others, unless it has no condition and would always hide them. */
export function insertRule(rules: PriceRule[], rule: PriceRule): PriceRule[] {
  const hasCondition =
    rule.startDate || rule.startTime || rule.weekdays?.length !== WEEKDAYS.length;
  return hasCondition ? [rule, ...rules] : [...rules, rule];
}
