import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, Sheet } from '@/components';
import { useStackNavigation } from '@/lib/navigation';

const CHOICES = [
  { type: 'quote', icon: 'edit-3' },
  { type: 'purchase_order', icon: 'clipboard' },
  { type: 'invoice', icon: 'file-text' },
] as const;

export function NewDocumentSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Sheet title={t('documents.newDocument')} onClose={onClose}>
      <Column gap="none">
        {CHOICES.map(({ type, icon }) => (
          <ListRow
            key={type}
            icon={icon}
            title={t(`documents.types.${type}`)}
            subtitle={t(`documents.typeHints.${type}`)}
            onPress={() => {
              onClose();
              navigation.navigate('DocumentEditor', { type });
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
