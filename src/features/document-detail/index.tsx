import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentDetail as Document } from '@/api';
import { Button, DetailSkeleton, Footer, ScrollPage } from '@/components';
import { HistorySection } from '@/features/audit/HistorySection';
import { CheckoutSheet } from '@/features/checkout';
import { QueryPage, useRefresh } from '@/features/data';
import { useDocumentQuery } from '@/features/documents';
import { RefundSheet } from '@/features/refunds';
import { useRecordLocation } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

import { AttachmentsSection } from './sections/AttachmentsSection';
import { BuyerCard } from './sections/BuyerCard';
import { LinesSection } from './sections/LinesSection';
import { ChainSection, SourcesSection } from './sections/LinkSections';
import { PaymentsSection } from './sections/PaymentsSection';
import { ActionsSheet } from './sheets/ActionsSheet';
import { AcceptSheet, DeleteSheet, RefuseSheet, WithdrawSheet } from './sheets/ConfirmSheets';
import { ConvertSheet } from './sheets/ConvertSheet';
import { CreditSheet } from './sheets/CreditSheet';
import { EmailDocumentSheet } from './sheets/EmailDocumentSheet';
import { SendSheet } from './sheets/SendSheet';
import type { SectionProps, SheetName, SheetProps } from './types';
import { useDocumentActions } from './useDocumentActions';
import { usePdfSharing } from './usePdfSharing';

const SHEETS: Record<SheetName, ComponentType<SheetProps>> = {
  accept: AcceptSheet,
  actions: ActionsSheet,
  checkout: ({ document, onClose }) => (
    <CheckoutSheet target={{ targetType: 'invoice', targetId: document.id }} onClose={onClose} />
  ),
  convert: ConvertSheet,
  credit: CreditSheet,
  delete: DeleteSheet,
  email: EmailDocumentSheet,
  refund: ({ document, onClose }) => (
    <RefundSheet target={{ targetType: 'invoice', targetId: document.id }} onClose={onClose} />
  ),
  refuse: RefuseSheet,
  send: SendSheet,
  withdraw: WithdrawSheet,
};

function DocumentFooter({ document, openSheet }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { sharePdf, isPending } = usePdfSharing(document);
  const nextStep = useDocumentActions(document).find((action) => action.isNextStep);
  return (
    <Footer>
      {document.status === 'draft' ? (
        <Button
          label={t('common.edit')}
          variant="secondary"
          onPress={() => navigation.navigate('DocumentEditor', { documentId: document.id })}
        />
      ) : (
        <Button
          label={t(nextStep ? 'documents.pdf' : 'documents.sharePdf')}
          icon={nextStep ? undefined : 'share'}
          variant={nextStep ? 'secondary' : 'primary'}
          grow={!nextStep}
          isBusy={isPending}
          requiresConnection
          onPress={sharePdf}
        />
      )}
      {nextStep && (
        <Button
          label={nextStep.label}
          grow
          requiresConnection
          onPress={() => openSheet(nextStep.sheetName)}
        />
      )}
    </Footer>
  );
}

function LoadedDocument(props: { document: Document; onDeleted(): void }): ReactElement {
  const { document } = props;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const sectionProps = { document, openSheet: setSheetName };
  const OpenSheet = sheetName && SHEETS[sheetName];
  return (
    <>
      <ScrollPage onRefresh={useRefresh()}>
        <BuyerCard {...sectionProps} />
        <PaymentsSection {...sectionProps} />
        <LinesSection {...sectionProps} />
        <ChainSection {...sectionProps} />
        <SourcesSection {...sectionProps} />
        <AttachmentsSection {...sectionProps} />
        <HistorySection entries={document.history} />
      </ScrollPage>
      <DocumentFooter {...sectionProps} />
      {OpenSheet && (
        <OpenSheet
          {...sectionProps}
          onClose={() => setSheetName(null)}
          onDeleted={props.onDeleted}
        />
      )}
    </>
  );
}

/** A document with its actions: a screen's content on a phone, and a pane on a tablet. */
export function DocumentDetail(props: { documentId: string; onDeleted(): void }): ReactElement {
  const query = useDocumentQuery(props.documentId);
  useRecordLocation(query.data?.locationId);
  return (
    <QueryPage query={query} skeleton={<DetailSkeleton />}>
      {(document) => (
        <LoadedDocument key={document.id} document={document} onDeleted={props.onDeleted} />
      )}
    </QueryPage>
  );
}
