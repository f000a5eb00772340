import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '@/api';
import { Badge, ListRow } from '@/components';
import { useFormatter } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

import { getDocumentStatus, getDocumentTitle, getSignedTotal } from './documentStatus';

type DocumentRowProps = { document: DocumentSummary; isCurrent?: boolean };

/** A link to a document, inside a card. */
export function DocumentRow({ document, isCurrent }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useStackNavigation();
  const openDocument = (): void => navigation.navigate('Document', { documentId: document.id });
  return (
    <ListRow
      title={getDocumentTitle(document)}
      subtitle={joinDetails(
        isCurrent
          ? t('documents.thisDocument')
          : document.number && t(`documents.types.${document.type}`),
        formatMoney(getSignedTotal(document)),
      )}
      trailing={<Badge {...getDocumentStatus(document)} />}
      onPress={isCurrent ? undefined : openDocument}
    />
  );
}
