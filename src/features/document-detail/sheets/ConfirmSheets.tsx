import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  acceptDocumentMutation,
  deleteDocumentMutation,
  refuseDocumentMutation,
  withdrawDocumentMutation,
} from '@/api';
import { Button, ConfirmSheet, Sheet, showToast, Text, ToggleRow } from '@/components';
import { useWrite } from '@/features/data';
import { useHasPermission } from '@/features/workspace';

import type { SheetProps } from '../types';
import { useDocumentEdit } from '../useDocumentEdit';

export function AcceptSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { path, version, options } = useDocumentEdit(props);
  const write = useWrite(acceptDocumentMutation(), options);
  const count = props.document.reservations.filter(({ status }) => status === 'pending').length;
  return (
    <ConfirmSheet
      title={t('documents.accept.title')}
      message={
        count > 0 ? t('documents.accept.confirms', { count }) : t('documents.accept.message')
      }
      confirmLabel={t('documents.accept.action')}
      isBusy={write.isPending}
      onConfirm={() => write.submit({ path, body: { version } })}
      onClose={props.onClose}
    />
  );
}

export function RefuseSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { path, version, options } = useDocumentEdit(props);
  const write = useWrite(refuseDocumentMutation(), options);
  const [cancelReservations, setCancelReservations] = useState(false);
  const canCancel = useHasPermission('reservation.cancel');
  const refs = props.document.reservations
    .filter(({ status }) => status === 'pending' || status === 'confirmed')
    .map(({ ref }) => ref);
  return (
    <Sheet title={t('documents.refuse.title')} onClose={props.onClose}>
      <Text>{t('documents.refuse.message')}</Text>
      {canCancel && refs.length > 0 && (
        <ToggleRow
          label={t('documents.refuse.cancelReservations', { count: refs.length })}
          hint={t('documents.refuse.cancelHint', { refs: refs.join(', ') })}
          value={cancelReservations}
          onChange={setCancelReservations}
        />
      )}
      <Button
        label={t('documents.refuse.action')}
        variant="danger"
        isBusy={write.isPending}
        requiresConnection
        onPress={() => write.submit({ path, body: { version, cancelReservations } })}
      />
      <Button label={t('common.goBack')} variant="secondary" onPress={props.onClose} />
    </Sheet>
  );
}

export function WithdrawSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { path, version, options } = useDocumentEdit(props);
  const write = useWrite(withdrawDocumentMutation(), options);
  return (
    <ConfirmSheet
      title={t('documents.withdraw.title', { number: props.document.number })}
      message={t('documents.withdraw.message')}
      confirmLabel={t('documents.withdraw.action')}
      isDestructive
      isBusy={write.isPending}
      onConfirm={() => write.submit({ path, body: { version } })}
      onClose={props.onClose}
    />
  );
}

export function DeleteSheet({ document, onClose, onDeleted }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite(deleteDocumentMutation(), {
    onSuccess: () => {
      showToast('success', t('documents.delete.done'));
      onClose();
      onDeleted();
    },
  });
  return (
    <ConfirmSheet
      title={t('documents.delete.title')}
      message={t('documents.delete.message')}
      confirmLabel={t('documents.delete.action')}
      isDestructive
      isBusy={write.isPending}
      onConfirm={() => write.submit({ path: { document_id: document.id } })}
      onClose={onClose}
    />
  );
}
