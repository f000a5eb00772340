import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProductIcon } from '@/api';
import {
  Card,
  Chip,
  Column,
  FormSection,
  FormSelect,
  FormTextField,
  FormToggle,
  Row,
  Section,
  TextButton,
} from '@/components';
import {
  BarcodeSheet,
  PRODUCT_ICONS,
  useInventorySummaryQuery,
  useSuppliersQuery,
} from '@/features/products';
import { FormPage } from '@/features/shell';

import { type ProductFormOptions, useProductForm } from '../useProductForm';

export function ProductForm(props: ProductFormOptions): ReactElement {
  const { t } = useTranslation();
  const { form, isPending, isSaved } = useProductForm(props);
  const categories = useInventorySummaryQuery().data?.categories ?? [];
  const suppliers = useSuppliersQuery().data ?? [];
  const [isScanning, setIsScanning] = useState(false);
  return (
    <FormPage form={form} isPending={isPending} isSaved={isSaved}>
      <FormSection title={t('inventory.product')}>
        <FormTextField name="name" label={t('common.name')} />
        <Row gap="md" style={styles.fields}>
          <Column grow>
            <FormTextField
              name="priceCents"
              kind="decimal"
              unit="€"
              label={t('inventory.fields.price')}
            />
          </Column>
          <Column grow>
            <FormTextField
              name="vatRate"
              kind="decimal"
              unit="%"
              label={t('inventory.fields.vatRate')}
            />
          </Column>
        </Row>
        <FormTextField name="category" label={t('inventory.fields.category')} />
        {categories.length > 0 && (
          <Row style={styles.chips}>
            {categories.map((category) => (
              <Chip
                key={category}
                label={category}
                isSelected={category === form.values.category}
                onPress={() => void form.setFieldValue('category', category)}
              />
            ))}
          </Row>
        )}
        <FormSelect
          name="icon"
          label={t('inventory.fields.icon')}
          options={(Object.keys(PRODUCT_ICONS) as ProductIcon[]).map((value) => ({
            value,
            label: t(`inventory.icons.${value}`),
            icon: PRODUCT_ICONS[value],
          }))}
        />
      </FormSection>
      <Section
        title={t('inventory.supply')}
        action={<TextButton label={t('inventory.scan')} onPress={() => setIsScanning(true)} />}
      >
        <Column>
          <FormTextField name="barcode" kind="code" label={t('inventory.fields.barcode')} />
          <FormSelect
            name="supplierId"
            label={t('inventory.fields.supplier')}
            options={[
              { value: null, label: t('inventory.fields.noSupplier') },
              ...suppliers.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
          <FormToggle
            name="tracksStock"
            label={t('inventory.fields.tracksStock')}
            hint={t('inventory.fields.tracksStockHint')}
          />
          {form.values.tracksStock && !props.product && (
            <FormTextField name="stockQty" kind="integer" label={t('inventory.fields.stockQty')} />
          )}
          {form.values.tracksStock && (
            <FormTextField
              name="reorderLevel"
              kind="integer"
              label={t('inventory.fields.reorderLevel')}
              hint={t('inventory.fields.reorderLevelHint')}
            />
          )}
        </Column>
      </Section>
      {props.product && (
        <Card>
          <FormToggle
            name="isOnSale"
            label={t('inventory.fields.isOnSale')}
            hint={t('inventory.fields.isOnSaleHint')}
          />
        </Card>
      )}
      {isScanning && (
        <BarcodeSheet
          onScan={(barcode) => {
            setIsScanning(false);
            void form.setFieldValue('barcode', barcode);
          }}
          onClose={() => setIsScanning(false)}
        />
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  chips: { flexWrap: 'wrap' },
});
