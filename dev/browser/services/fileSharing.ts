import type {FileSharing} from '../../../services/Services';

export const fileSharing: FileSharing = {
  shareTextFile: async ({fileName, mimeType, text}) => {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
