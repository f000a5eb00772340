import type { FileSharing } from './types';

/** A browser has no share sheet for files, so this downloads. */
export const fileSharing: FileSharing = {
  async shareFile({ name, mediaType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
