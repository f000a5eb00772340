import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createDocumentMutation, type DocumentSummary, listDocumentsOptions } from '@/api';
import { Button, Column, Section, Skeleton } from '@/components';
import { CustomerPickerSheet } from '@/features/customer-picker';
import { QueryView, useWrite } from '@/features/data';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

import { DocumentRow } from './DocumentRow';
import { isClosed } from './documentStatus';

type DraftType = 'quote' | 'invoice';

type DocumentsSectionProps = {
  subject: { reservationId: string } | { saleId: string } | { customerId: string };
  /** Null asks who the document is for. */
  customerId: string | null;
  /** The documents that can be drafted from a reservation or a sale. */
  offeredTypes?: DraftType[];
};

function DraftButton(props: DocumentsSectionProps & { type: DraftType }): ReactElement {
  const { subject, type } = props;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const locationId = useWorkspace().location.id;
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const write = useWrite(createDocumentMutation(), {
    onSuccess: ({ id }) => navigation.navigate('Document', { documentId: id }),
  });

  function createDraft(customerId: string): void {
    const source =
      'reservationId' in subject ? { reservationIds: [subject.reservationId] } : subject;
    write.submit({ body: { ...source, type, locationId, customerId } });
  }

  return (
    <>
      <Button
        label={t(`documents.create.${type}`)}
        icon="file-plus"
        variant="secondary"
        isBusy={write.isPending}
        requiresConnection
        onPress={() =>
          props.customerId ? createDraft(props.customerId) : setIsPickingCustomer(true)
        }
      />
      {isPickingCustomer && (
        <CustomerPickerSheet
          asksBillingDetails
          onSelect={({ id }) => createDraft(id)}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
    </>
  );
}

function isInProgress(document: DocumentSummary): boolean {
  return document.type !== 'credit_note' && !isClosed(document);
}

function DocumentList(props: DocumentsSectionProps): ReactElement {
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;
  const query = useQuery(listDocumentsOptions({ query: { locationId, ...props.subject } }));
  return (
    <QueryView query={query} skeleton={<Skeleton cardCount={1} lineCount={1} />}>
      {({ items }) => {
        // An open quote is invoiced by converting it, which keeps the chain.
        const types = items.some(isInProgress) ? [] : (props.offeredTypes ?? []);
        if (items.length === 0 && types.length === 0) return null;
        return (
          <Section title={t('shell.sections.Documents')}>
            <Column gap="none">
              {items.map((document) => (
                <DocumentRow key={document.id} document={document} />
              ))}
            </Column>
            {types.map((type) => (
              <DraftButton key={type} {...props} type={type} />
            ))}
          </Section>
        );
      }}
    </QueryView>
  );
}

/** The documents of a reservation, a sale or a customer, for members who manage them. */
export function DocumentsSection(props: DocumentsSectionProps): ReactElement | null {
  return useHasPermission('document.manage') ? <DocumentList {...props} /> : null;
}
