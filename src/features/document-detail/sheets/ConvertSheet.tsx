import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertDocumentMutation } from '@/api';
import { Button, Sheet, Text } from '@/components';
import { useWrite } from '@/features/data';
import { useStackNavigation } from '@/lib/navigation';

import type { SheetProps } from '../types';
import { useDocumentEdit } from '../useDocumentEdit';

export function ConvertSheet(props: SheetProps): ReactElement {
  const { document, onClose } = props;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { path, version } = useDocumentEdit(props);
  const write = useWrite(convertDocumentMutation(), {
    onReload: onClose,
    onSuccess: ({ id }) => {
      onClose();
      navigation.navigate('Document', { documentId: id });
    },
  });
  const isCorrection = document.type === 'invoice';
  return (
    <Sheet
      title={t(isCorrection ? 'documents.convert.correct' : 'documents.convert.action')}
      onClose={onClose}
    >
      <Text>
        {t(isCorrection ? 'documents.convert.correctMessage' : 'documents.convert.message')}
      </Text>
      <Button
        label={t('documents.create.invoice')}
        disabled={write.isPending}
        requiresConnection
        onPress={() => write.submit({ path, body: { version, type: 'invoice' } })}
      />
      {document.type === 'quote' && (
        <Button
          label={t('documents.create.purchase_order')}
          variant="secondary"
          disabled={write.isPending}
          requiresConnection
          onPress={() => write.submit({ path, body: { version, type: 'purchase_order' } })}
        />
      )}
    </Sheet>
  );
}
