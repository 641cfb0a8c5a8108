import { getDocumentUrl } from './getDocumentUrl';
import { uploadDocument, uploadPhoto } from './uploads';

export const fileHandlers = {
  'catalogue.uploadPhoto': uploadPhoto,
  'account.uploadDocument': uploadDocument,
  'account.getDocumentUrl': getDocumentUrl,
};
