import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { createStockMovementMutation, type ProductResponse, type StockMovementCreate } from '@/api';
import {
  Button,
  ChoiceTile,
  FormTextField,
  Notice,
  OfflineBanner,
  Row,
  Sheet,
  SheetFooter,
  showToast,
  TotalRow,
  useSheetDiscardGuard,
} from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { formatStockQuantity, MAX_STOCK_QUANTITY } from '@/features/products';
import { createIntegerSchema } from '@/lib/validation';

import { MOVEMENT_ICONS } from './MovementCard';

type Kind = StockMovementCreate['kind'];
type MovementSheetProps = { product: ProductResponse; onClose(): void };

const KINDS: Kind[] = ['receipt', 'adjustment', 'loss'];

const SCHEMA = object({
  qty: string().when('kind', ([kind]) =>
    createIntegerSchema(kind === 'adjustment' ? 0 : 1, MAX_STOCK_QUANTITY),
  ),
});

/** An adjustment sends the counted quantity, from which the server derives the difference. */
function toQuantities(kind: Kind, qty: number): Pick<StockMovementCreate, 'qty' | 'countedQty'> {
  if (kind === 'adjustment') return { countedQty: qty };
  return { qty: kind === 'loss' ? -qty : qty };
}

function MovementForm({ product, onClose }: MovementSheetProps): ReactElement {
  const { t } = useTranslation();
  const createMovement = useWrite(createStockMovementMutation(), {
    onError: (error): boolean => showFieldErrors(form, error),
    onSuccess: () => {
      showToast('success', t('inventory.movement.saved'));
      onClose();
    },
  });
  const form = useFormik({
    initialValues: { kind: 'receipt' as Kind, qty: '', note: '' },
    validationSchema: SCHEMA,
    onSubmit: ({ kind, qty, note }) =>
      createMovement.submit({
        body: {
          productId: product.id,
          kind,
          note: note.trim() || null,
          ...toQuantities(kind, Number(qty)),
        },
      }),
  });
  const { kind, qty, note } = form.values;
  useSheetDiscardGuard(qty !== '' || note !== '');
  const quantities = /^\d+$/.test(qty.trim()) ? toQuantities(kind, Number(qty)) : {};
  const resultingQty = quantities.countedQty ?? product.stockQty + (quantities.qty ?? 0);

  return (
    <FormikProvider value={form}>
      <OfflineBanner />
      <Row role="radiogroup" aria-label={t('inventory.movement.kind')}>
        {KINDS.map((value) => (
          <ChoiceTile
            key={value}
            label={t(`inventory.kinds.${value}`)}
            icon={MOVEMENT_ICONS[value]}
            isSelected={value === kind}
            onPress={() => void form.setFieldValue('kind', value)}
          />
        ))}
      </Row>
      <FormTextField name="qty" kind="integer" label={t(`inventory.movement.qty.${kind}`)} />
      <FormTextField name="note" label={t('inventory.movement.note')} />
      <TotalRow
        label={t('inventory.movement.result')}
        value={`${formatStockQuantity(product.stockQty)} → ${formatStockQuantity(resultingQty)}`}
      />
      {resultingQty < 0 && <Notice variant="warning" message={t('inventory.movement.negative')} />}
      <SheetFooter>
        <Button
          label={t('common.save')}
          isBusy={createMovement.isPending}
          requiresConnection
          onPress={form.submitForm}
        />
      </SheetFooter>
    </FormikProvider>
  );
}

export function MovementSheet(props: MovementSheetProps): ReactElement {
  return (
    <Sheet title={props.product.name} onClose={props.onClose}>
      <MovementForm {...props} />
    </Sheet>
  );
}
