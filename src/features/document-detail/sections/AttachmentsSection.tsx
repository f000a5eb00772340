import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addAttachmentMutation, deleteAttachmentMutation, type FileResponse, sdk } from '@/api';
import {
  Button,
  Column,
  ConfirmSheet,
  IconButton,
  ListRow,
  Notice,
  Row,
  Section,
  Text,
} from '@/components';
import { useFileDownload, useWrite } from '@/features/data';
import { getDocumentKey } from '@/features/documents';
import { useFileUpload } from '@/features/files';

import type { SectionProps } from '../types';

type AttachmentRowProps = { documentId: string; file: FileResponse };

function AttachmentRow({ documentId, file }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { downloadFile, isPending } = useFileDownload();
  const removal = useWrite(deleteAttachmentMutation(), { onSuccess: () => setIsRemoving(false) });
  const path = { document_id: documentId, file_id: file.id };
  return (
    <Row>
      <Column grow>
        <ListRow
          icon={file.mediaType.startsWith('image/') ? 'image' : 'paperclip'}
          title={file.name}
          subtitle={t('documents.attachments.size', { size: Math.ceil(file.sizeBytes / 1024) })}
          trailing={null}
          disabled={isPending}
          onPress={() =>
            downloadFile({
              name: file.name,
              mediaType: file.mediaType,
              request: (options) => sdk.getAttachment({ ...options, path, throwOnError: true }),
            })
          }
        />
      </Column>
      <IconButton
        icon="trash-2"
        label={t('documents.attachments.remove', { name: file.name })}
        color="errorText"
        requiresConnection
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && (
        <ConfirmSheet
          title={t('documents.attachments.removeTitle')}
          message={t('documents.attachments.removeMessage', { name: file.name })}
          confirmLabel={t('documents.attachments.removeConfirm')}
          isDestructive
          isBusy={removal.isPending}
          onConfirm={() => removal.submit({ path })}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Row>
  );
}

export function AttachmentsSection({ document }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite(addAttachmentMutation(), { updatedQueryKey: getDocumentKey(document.id) });
  const upload = useFileUpload('attachment', ({ id }) =>
    write.submit({ path: { document_id: document.id }, body: { fileId: id } }),
  );
  return (
    <Section title={t('documents.attachments.title')}>
      {document.attachments.map((file) => (
        <AttachmentRow key={file.id} documentId={document.id} file={file} />
      ))}
      {upload.error ? <Notice variant="error" message={upload.error} /> : null}
      <Button
        label={t('documents.attachments.add')}
        icon="paperclip"
        variant="secondary"
        isBusy={upload.isPending || write.isPending}
        requiresConnection
        onPress={upload.uploadFile}
      />
      <Text variant="metadata">{t('documents.attachments.hint')}</Text>
    </Section>
  );
}
