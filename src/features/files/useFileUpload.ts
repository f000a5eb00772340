import { useMutation } from '@tanstack/react-query';

import { type FileKind, type FileResponse, sdk } from '@/api';
import { useServices } from '@/services/context';

import { createUploadOptions, describeUploadError } from './upload';

type FileUpload = {
  /** Opens the system's picker, and uploads what the user chooses. */
  uploadFile(): void;
  isPending: boolean;
  /** Why the last upload failed, in the user's language. */
  error?: string;
};

export function useFileUpload(
  kind: FileKind,
  onUploaded: (file: FileResponse) => void,
): FileUpload {
  const { filePicker } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const file = await (kind === 'image' ? filePicker.pickImage() : filePicker.pickDocument());
      return file && (await sdk.uploadFile({ ...createUploadOptions(file), query: { kind } })).data;
    },
    onSuccess: (file) => file && onUploaded(file),
  });
  return {
    uploadFile: () => mutate(),
    isPending,
    error: error ? describeUploadError(error) : undefined,
  };
}
