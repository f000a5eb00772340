import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, OfflineBanner, Sheet } from '@/components';
import { getDocumentTitle } from '@/features/documents';
import { useIsOnline } from '@/stores/connectionStore';

import type { SheetProps } from '../types';
import { useDocumentActions } from '../useDocumentActions';
import { usePdfSharing } from '../usePdfSharing';

export function ActionsSheet({ document, openSheet, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { sharePdf, isPending } = usePdfSharing(document);
  return (
    <Sheet title={getDocumentTitle(document)} onClose={onClose}>
      <OfflineBanner />
      <Column gap="none">
        <ListRow
          title={t(document.number ? 'documents.sharePdf' : 'documents.previewPdf')}
          icon="share"
          disabled={!isOnline || isPending}
          onPress={sharePdf}
        />
        {useDocumentActions(document).map(({ sheetName, label, icon, isDestructive }) => (
          <ListRow
            key={sheetName}
            title={label}
            icon={icon}
            isDestructive={isDestructive}
            disabled={!isOnline}
            onPress={() => openSheet(sheetName)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
