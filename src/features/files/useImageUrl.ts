import { useServices } from '@/services/context';

export function useImageUrl(fileId: string | null): string | null {
  const { apiUrl } = useServices();
  return fileId && `${apiUrl}/images/${fileId}`;
}
