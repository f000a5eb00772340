import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ConfirmSheet, Row, SheetFooter } from '@/components';
import { CustomerPickerSheet } from '@/features/customer-picker';
import { BarcodeSheet } from '@/features/products';
import { clearBasket, useBasketStore } from '@/stores/basketStore';

import { BasketDiscountSheet } from './BasketDiscountSheet';
import { BasketPromoCodeSheet } from './BasketPromoCodeSheet';
import { GiftCardSheet } from './GiftCardSheet';
import { SetAsideSheet } from './SetAsideSheet';
import { SlotSheet } from './SlotSheet';
import { BasketCount } from '../components/BasketBar';
import type { TillSheet } from '../types';

type ActiveSheetProps = {
  sheet: TillSheet;
  tillId: string;
  onScan(barcode: string): void;
  onClose(): void;
};

export function ActiveSheet(props: ActiveSheetProps): ReactElement {
  const { sheet, onClose } = props;
  const { t } = useTranslation();
  switch (sheet.name) {
    case 'camera':
      return (
        <BarcodeSheet onScan={props.onScan} onClose={onClose}>
          <SheetFooter>
            <Row>
              <Column grow>
                <BasketCount />
              </Column>
              <Button label={t('common.done')} grow onPress={onClose} />
            </Row>
          </SheetFooter>
        </BarcodeSheet>
      );
    case 'clear':
      return (
        <ConfirmSheet
          title={t('selling.basket.clearTitle')}
          message={t('selling.basket.clearMessage')}
          confirmLabel={t('selling.basket.clear')}
          isDestructive
          onConfirm={() => {
            clearBasket();
            onClose();
          }}
          onClose={onClose}
        />
      );
    case 'customer':
      return (
        <CustomerPickerSheet
          onSelect={({ id, name }) => useBasketStore.setState({ customer: { id, name } })}
          onClose={onClose}
        />
      );
    case 'discount':
      return <BasketDiscountSheet lineKey={sheet.lineKey} onClose={onClose} />;
    case 'giftCard':
      return <GiftCardSheet onClose={onClose} />;
    case 'promoCode':
      return <BasketPromoCodeSheet onClose={onClose} />;
    case 'setAside':
      return <SetAsideSheet tillId={props.tillId} onClose={onClose} />;
    case 'slot':
      return <SlotSheet activityId={sheet.activityId} item={sheet.item} onClose={onClose} />;
  }
}
