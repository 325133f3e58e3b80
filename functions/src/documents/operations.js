import { clientDocumentSchema, documentReferenceSchema, scanDocumentSchema } from '@aurelane/domain/document';
import { CUSTOMER_ROLES, STAFF_ROLES } from '@aurelane/domain/roles';

import { createScanDocument, deleteScanDocument } from './scanDocuments.js';
import { uploadClientDocument } from './uploadClientDocument.js';

export const DOCUMENT_OPERATIONS = {
  createScanDocument: { roles: CUSTOMER_ROLES, schema: scanDocumentSchema, handler: createScanDocument },
  deleteScanDocument: { roles: CUSTOMER_ROLES, schema: documentReferenceSchema, handler: deleteScanDocument },
  uploadClientDocument: { roles: STAFF_ROLES, schema: clientDocumentSchema, handler: uploadClientDocument },
};
