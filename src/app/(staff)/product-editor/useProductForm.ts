import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { object, string } from 'yup';

import {
  createProductMutation,
  getProductQueryKey,
  type ProductCreate,
  type ProductIcon,
  type ProductResponse,
  updateProductMutation,
} from '@/api';
import { describeError, getProblem } from '@/api/errors';
import { showToast } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { MAX_STOCK_QUANTITY } from '@/features/products';
import { useWorkspace } from '@/features/workspace';
import type { Language } from '@/lib/language';
import { formatMoneyInput, parseMoney } from '@/lib/money';
import { formatDecimal, parsePercentage } from '@/lib/numbers';
import { useLanguage } from '@/lib/useLanguage';
import {
  createIntegerSchema,
  moneySchema,
  percentageSchema,
  requiredTextSchema,
} from '@/lib/validation';

const DEFAULT_VAT_RATE = '20';

const countSchema = string().when('tracksStock', ([tracksStock], schema) =>
  tracksStock ? createIntegerSchema(0, MAX_STOCK_QUANTITY) : schema,
);
const SCHEMA = object({
  name: requiredTextSchema,
  priceCents: moneySchema,
  vatRate: percentageSchema,
  reorderLevel: countSchema,
  stockQty: countSchema,
});

export type ProductValues = Record<
  'name' | 'category' | 'barcode' | 'priceCents' | 'vatRate' | 'reorderLevel' | 'stockQty',
  string
> & { icon: ProductIcon; supplierId: string | null; tracksStock: boolean; isOnSale: boolean };

function toValues(product: Partial<ProductResponse>, language: Language): ProductValues {
  return {
    name: product.name ?? '',
    category: product.category ?? '',
    icon: product.icon ?? 'bag',
    barcode: product.barcode ?? '',
    priceCents:
      product.priceCents === undefined ? '' : formatMoneyInput(product.priceCents, language),
    vatRate: formatDecimal(product.vatRate ?? DEFAULT_VAT_RATE, language),
    supplierId: product.supplierId ?? null,
    tracksStock: product.tracksStock ?? true,
    reorderLevel: String(product.reorderLevel ?? 0),
    stockQty: '0',
    isOnSale: !product.archived,
  };
}

function toRequest(values: ProductValues): Omit<ProductCreate, 'locationId'> {
  return {
    name: values.name,
    category: values.category.trim() || null,
    icon: values.icon,
    barcode: values.barcode.trim() || null,
    priceCents: parseMoney(values.priceCents) ?? 0,
    vatRate: parsePercentage(values.vatRate) ?? '',
    supplierId: values.supplierId,
    tracksStock: values.tracksStock,
    reorderLevel: values.tracksStock ? Number(values.reorderLevel) : undefined,
  };
}

export type ProductFormOptions = { product?: ProductResponse; barcode?: string; onReload?(): void };

/** Creates a product, or saves `product` against the version that it had when the form opened. */
export function useProductForm({ product, barcode, onReload }: ProductFormOptions): {
  form: FormikProps<ProductValues>;
  isPending: boolean;
  isSaved: boolean;
} {
  const language = useLanguage();
  const locationId = useWorkspace().location.id;
  const [initialProduct] = useState(product);
  const [initialValues] = useState(() => toValues(product ?? { barcode }, language));

  function showError(error: unknown): boolean {
    if (getProblem(error)?.code !== 'barcode_in_use') return showFieldErrors(form, error);
    form.setFieldError('barcode', describeError(error));
    // The field may be scrolled out of view.
    showToast('error', describeError(error));
    return true;
  }

  const creation = useWrite(createProductMutation(), { onError: showError });
  const update = useWrite(updateProductMutation(), {
    updatedQueryKey: product && getProductQueryKey({ path: { product_id: product.id } }),
    onError: showError,
    onReload,
  });
  const form: FormikProps<ProductValues> = useFormik({
    initialValues,
    validationSchema: SCHEMA,
    onSubmit: (values) => {
      if (initialProduct) {
        const { id, version } = initialProduct;
        const body = { ...toRequest(values), archived: !values.isOnSale, version };
        update.submit({ path: { product_id: id }, body });
      } else {
        const stockQty = values.tracksStock ? Number(values.stockQty) : 0;
        creation.submit({ body: { ...toRequest(values), locationId, stockQty } });
      }
    },
  });
  const write = initialProduct ? update : creation;
  return { form, isPending: write.isPending, isSaved: write.isSuccess };
}
