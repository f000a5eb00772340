import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Discount } from '@/api';
import {
  Button,
  ChoiceTile,
  FormTextField,
  Notice,
  OfflineBanner,
  OptionSheet,
  PickerField,
  Row,
  SegmentedControl,
  Sheet,
  SheetFooter,
  TextButton,
  TotalRow,
  useSheetDiscardGuard,
} from '@/components';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { computeDiscount } from '@/lib/discounts';
import { formatMoneyInput, parseMoney } from '@/lib/money';
import { formatDecimal, formatPercentage, parsePercentage } from '@/lib/numbers';
import { useLanguage } from '@/lib/useLanguage';

const QUICK_PERCENTAGES = ['5', '10', '20', '50', '100'];

export type DiscountTarget = {
  /** Null for the whole basket or reservation. */
  id: string | null;
  label: string;
  /** The amount that the discount reduces. */
  totalCents: number;
  discount?: Discount | null;
};

type DiscountSheetProps = {
  targets: DiscountTarget[];
  initialTargetId?: string | null;
  isBusy?: boolean;
  /** A null `discount` removes the target's discount. */
  onApply(targetId: string | null, discount: Discount | null): void;
  onClose(): void;
  children?: ReactNode;
};

type DiscountValues = { unit: 'percent' | 'amount'; size: string; reason: string };

function toDiscount({ unit, size, reason }: DiscountValues): Discount {
  return unit === 'percent'
    ? { percent: parsePercentage(size), reason: reason.trim() }
    : { amountCents: parseMoney(size), reason: reason.trim() };
}

function DiscountForm(props: DiscountSheetProps & { target: DiscountTarget }): ReactElement {
  const { target, isBusy, onApply } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useFormatter();
  const canDiscount = useHasPermission('sale.discount');
  const { percent, amountCents, reason = '' } = target.discount ?? {};

  function validateValues(values: DiscountValues): Partial<Record<'size' | 'reason', string>> {
    const discount = toDiscount(values);
    const sizeError =
      values.unit === 'percent'
        ? !Number(discount.percent) && t('validation.percentage')
        : (!discount.amountCents || discount.amountCents > target.totalCents) &&
          t('validation.amountUpTo', { amount: formatMoney(target.totalCents) });
    return {
      ...(sizeError && { size: sizeError }),
      ...(!discount.reason && { reason: t('validation.required') }),
    };
  }

  const form = useFormik<DiscountValues>({
    initialValues: amountCents
      ? { unit: 'amount', size: formatMoneyInput(amountCents, language), reason }
      : { unit: 'percent', size: formatDecimal(percent ?? '', language), reason },
    validate: validateValues,
    onSubmit: (values) => onApply(target.id, toDiscount(values)),
  });
  useSheetDiscardGuard(form.dirty);
  const isPercent = form.values.unit === 'percent';
  const discountCents = computeDiscount(target.totalCents, toDiscount(form.values));

  return (
    <FormikProvider value={form}>
      <SegmentedControl
        options={[
          { value: 'percent', label: t('discounts.percent') },
          { value: 'amount', label: t('discounts.amount') },
        ]}
        value={form.values.unit}
        onChange={(unit) => void form.setFieldValue('unit', unit)}
      />
      {isPercent && (
        <Row gap="xs" role="radiogroup" aria-label={t('discounts.quickPercentages')}>
          {QUICK_PERCENTAGES.map((size) => (
            <ChoiceTile
              key={size}
              label={formatPercentage(size, language)}
              isSelected={size === form.values.size}
              onPress={() => void form.setFieldValue('size', size)}
            />
          ))}
        </Row>
      )}
      <FormTextField
        name="size"
        kind="decimal"
        unit={isPercent ? '%' : '€'}
        label={t('discounts.size')}
      />
      <FormTextField name="reason" label={t('discounts.reason')} />
      {!canDiscount && <Notice message={t('discounts.approvalNeeded')} />}
      <SheetFooter>
        <TotalRow
          label={t('discounts.newTotal')}
          value={formatMoney(target.totalCents - discountCents)}
          variant="due"
        />
        <Button
          label={t('discounts.apply')}
          isBusy={isBusy}
          requiresConnection
          onPress={form.submitForm}
        />
      </SheetFooter>
      {target.discount && (
        <TextButton
          label={t('discounts.remove')}
          color="errorText"
          disabled={isBusy}
          requiresConnection
          onPress={() => onApply(target.id, null)}
        />
      )}
    </FormikProvider>
  );
}

/** Gives, changes or removes a discount on one of `targets`. */
export function DiscountSheet(props: DiscountSheetProps): ReactElement {
  const { targets, initialTargetId = null } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [targetId, setTargetId] = useState(initialTargetId);
  const [isChoosing, setIsChoosing] = useState(false);
  const target = targets.find(({ id }) => id === targetId);
  return (
    <Sheet title={t('discounts.title')} onClose={props.onClose}>
      <OfflineBanner />
      <PickerField
        label={t('discounts.target')}
        text={target?.label ?? t('common.choose')}
        onPress={() => setIsChoosing(true)}
      />
      {target && <DiscountForm key={target.id} {...props} target={target} />}
      {isChoosing && (
        <OptionSheet
          title={t('discounts.target')}
          options={targets.map(({ id, label, totalCents }) => ({
            value: id,
            label,
            hint: formatMoney(totalCents),
          }))}
          value={targetId}
          onSelect={setTargetId}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {props.children}
    </Sheet>
  );
}
