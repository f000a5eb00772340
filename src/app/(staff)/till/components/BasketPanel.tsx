import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Column,
  Icon,
  IconButton,
  Message,
  OfflineBanner,
  Row,
  Sheet,
  SheetFooter,
  Text,
  TextButton,
} from '@/components';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { PromoCodeField } from '@/features/promo-codes';
import { useHasPermission } from '@/features/workspace';
import { useBasketStore } from '@/stores/basketStore';

import { BasketLines } from './BasketLines';
import { BasketSummary } from './BasketSummary';
import { useBasketTotals } from '../pricing';
import type { BasketActions, PaymentAction } from '../types';
import type { Catalog } from '../useCatalog';

type BasketProps = BasketActions & PaymentAction & { catalog: Catalog };

function AddCustomerButton({ openSheet }: BasketActions): ReactElement | null {
  const { t } = useTranslation();
  const hasCustomer = useBasketStore((basket) => basket.customer !== null);
  if (!useHasPermission('customer.view') || hasCustomer) return null;
  return (
    <TextButton
      label={t('selling.basket.addCustomer')}
      requiresConnection
      onPress={() => openSheet({ name: 'customer' })}
    />
  );
}

function ClearButton({ openSheet }: BasketActions): ReactElement | null {
  const { t } = useTranslation();
  if (useBasketStore((basket) => basket.lines.length === 0)) return null;
  return (
    <TextButton
      label={t('selling.basket.clear')}
      color="textSecondary"
      onPress={() => openSheet({ name: 'clear' })}
    />
  );
}

function BasketPromoCode({ openSheet }: BasketActions): ReactElement | null {
  const code = useBasketStore((basket) => basket.promoCode);
  const hasTickets = useBasketStore(({ lines }) =>
    lines.some(({ kind }) => kind === 'ticket_type'),
  );
  const { promoCents } = useBasketTotals();
  if (!hasTickets && !code) return null;
  return (
    <PromoCodeField
      code={code}
      discountCents={promoCents}
      onAdd={() => openSheet({ name: 'promoCode' })}
      onRemove={() => useBasketStore.setState({ promoCode: null })}
    />
  );
}

function BasketContent(props: BasketProps): ReactElement {
  const { t } = useTranslation();
  const customer = useBasketStore((basket) => basket.customer);
  const isEmpty = useBasketStore((basket) => basket.lines.length === 0);
  return (
    <Column gap="none">
      {customer && (
        <Row>
          <Icon name="user" size={18} color="textSecondary" />
          <Text variant="label" grow>
            {customer.name}
          </Text>
          <IconButton
            icon="x"
            label={t('selling.basket.remove', { label: customer.name })}
            color="textSecondary"
            onPress={() => useBasketStore.setState({ customer: null })}
          />
        </Row>
      )}
      {isEmpty ? (
        <Message
          icon="shopping-cart"
          title={t('selling.basket.emptyTitle')}
          message={t('selling.basket.emptyMessage')}
        />
      ) : (
        <>
          <BasketLines {...props} />
          <BasketPromoCode {...props} />
        </>
      )}
    </Column>
  );
}

/** The tablet's basket, beside the grid. */
export function BasketPanel(props: BasketProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column gap="xs" style={[styles.panel, { marginBottom: bottom + spacing.md }]}>
      <Row style={styles.header}>
        <Text variant="title" role="heading" grow>
          {t('selling.basket.title')}
        </Text>
        <AddCustomerButton {...props} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled">
        <BasketContent {...props} />
        <ClearButton {...props} />
      </ScrollView>
      <BasketSummary {...props} />
    </Column>
  );
}

/** The phone's basket, opened from its floating bar. */
export function BasketSheet(props: BasketProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('selling.basket.title')} onClose={props.onClose}>
      <OfflineBanner />
      <Column gap="none">
        <Row style={styles.sheetActions}>
          <ClearButton {...props} />
          <AddCustomerButton {...props} />
        </Row>
        <BasketContent {...props} />
      </Column>
      <SheetFooter>
        <BasketSummary {...props} />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '34%',
    minWidth: 370,
    maxWidth: 460,
    marginTop: 6,
    marginRight: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  header: { minHeight: 44 },
  sheetActions: { flexWrap: 'wrap', justifyContent: 'space-between', marginTop: -spacing.md },
});
