import { string } from 'yup';

import type { DepositRule, DepositRuleUpdate, Language } from '@/api';
import { formatMoneyInput, parseMoney } from '@/lib/money';
import { createIntegerSchema, positiveMoneySchema } from '@/lib/validation';

export const DEPOSIT_KINDS = ['none', 'percent', 'amount'] as const;

export type DepositValues = {
  depositKind: (typeof DEPOSIT_KINDS)[number];
  depositPercent: string;
  depositAmount: string;
  isDepositRefundable: boolean;
};

/** The deposit's fields are hidden while visitors pay on site. */
function matchKind(expectedKind: string): (paymentMode: string, kind: string) => boolean {
  return (paymentMode, kind) => paymentMode === 'online' && kind === expectedKind;
}

export const DEPOSIT_SCHEMAS = {
  depositPercent: string().when(['paymentMode', 'depositKind'], {
    is: matchKind('percent'),
    then: () => createIntegerSchema(1, 100),
  }),
  depositAmount: string().when(['paymentMode', 'depositKind'], {
    is: matchKind('amount'),
    then: () => positiveMoneySchema,
  }),
};

export function createDepositValues(rule: DepositRule | null, language: Language): DepositValues {
  return {
    depositKind: rule ? (rule.percent ? 'percent' : 'amount') : 'none',
    depositPercent: String(rule?.percent ?? ''),
    depositAmount: rule?.amountCents ? formatMoneyInput(rule.amountCents, language) : '',
    isDepositRefundable: rule?.isRefundable ?? true,
  };
}

export function buildDepositRule(values: DepositValues): DepositRuleUpdate | null {
  const isRefundable = values.isDepositRefundable;
  if (values.depositKind === 'none') return null;
  return values.depositKind === 'percent'
    ? { percent: Number(values.depositPercent), isRefundable }
    : { amountCents: parseMoney(values.depositAmount), isRefundable };
}
