import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CheckoutOutcome, CheckoutSheet } from '@/features/checkout';
import { KeyboardScanner } from '@/features/scanner';
import { useBreakpoint } from '@/lib/useBreakpoint';
import { useStableCallback } from '@/lib/useStableCallback';
import { addBasketItem, clearBasket, findBasketSlot, useBasketStore } from '@/stores/basketStore';

import { BASKET_BAR_OVERLAP, BasketBar } from './BasketBar';
import { BasketPanel, BasketSheet } from './BasketPanel';
import { CatalogPane } from './CatalogPane';
import { type CatalogItem, findNextSlot, toBasketItem } from '../catalog';
import { ActiveSheet } from '../sheets/ActiveSheet';
import { SetAsideBanner } from '../sheets/SetAsideSheet';
import type { TillSheet } from '../types';
import { useBarcodeEntry } from '../useBarcodeEntry';
import { useBasketPayment } from '../useBasketPayment';
import type { Catalog } from '../useCatalog';

/** The basket is kept if nothing was paid for it, and while another sale was being resumed. */
function closeCheckout(outcome: CheckoutOutcome): void {
  const isSold = outcome === 'paid' || outcome === 'set_aside';
  if (isSold && !useBasketStore.getState().checkout?.isResumed) clearBasket();
  else useBasketStore.setState({ checkout: null });
}

/** The grid, the basket and their sheets. It does not subscribe to the basket's lines. */
export function Register({ tillId, catalog }: { tillId: string; catalog: Catalog }): ReactElement {
  const { isTablet } = useBreakpoint();
  const isFocused = useIsFocused();
  const checkout = useBasketStore((basket) => basket.checkout);
  const payment = useBasketPayment(tillId);
  const barcodeEntry = useBarcodeEntry(catalog.items);
  const addBarcode = useStableCallback(barcodeEntry.addBarcode);
  const [sheet, setSheet] = useState<TillSheet | null>(null);
  const [isBasketOpen, setIsBasketOpen] = useState(false);

  const selectItem = useStableCallback((catalogItem: CatalogItem) => {
    // The sale that is being created would not include the item.
    if (payment.isPending) return;
    const { kind, timedActivityId: activityId } = catalogItem;
    const item = toBasketItem(catalogItem);
    if (kind === 'gift_card') return setSheet({ name: 'giftCard' });
    if (!activityId) return addBasketItem(item);
    const slot = findBasketSlot(activityId) ?? findNextSlot(catalog.slots, activityId, new Date());
    if (!slot) return setSheet({ name: 'slot', activityId, item });
    addBasketItem({ ...item, slot: { id: slot.id, activityId, startsAt: slot.startsAt } });
  });

  function startPayment(expectedTotalCents: number): void {
    setIsBasketOpen(false);
    payment.startPayment(expectedTotalCents);
  }

  const paymentProps = { isPaying: payment.isPending, onPay: startPayment };
  const basketProps = { ...paymentProps, catalog, addBarcode, openSheet: setSheet };

  return (
    <View style={styles.register}>
      <CatalogPane
        catalog={catalog}
        banner={<SetAsideBanner tillId={tillId} onPress={() => setSheet({ name: 'setAside' })} />}
        bottomInset={isTablet ? 0 : BASKET_BAR_OVERLAP}
        onSelect={selectItem}
        onSubmitBarcode={barcodeEntry.tryBarcode}
        onOpenCamera={() => setSheet({ name: 'camera' })}
      />
      {isTablet ? (
        <BasketPanel {...basketProps} />
      ) : (
        <BasketBar {...paymentProps} onOpen={() => setIsBasketOpen(true)} />
      )}
      {isBasketOpen && !isTablet && (
        <BasketSheet {...basketProps} onClose={() => setIsBasketOpen(false)} />
      )}
      {sheet && (
        <ActiveSheet
          sheet={sheet}
          tillId={tillId}
          onScan={addBarcode}
          onClose={() => setSheet(null)}
        />
      )}
      {payment.sheets}
      {checkout && (
        <CheckoutSheet
          key={checkout.saleId}
          target={{ targetType: 'sale', targetId: checkout.saleId }}
          onClose={closeCheckout}
        />
      )}
      {isFocused && !sheet && !checkout && !payment.isPending && (
        <KeyboardScanner onScan={addBarcode} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  register: { flex: 1, flexDirection: 'row' },
});
