import { z } from 'zod';

import { idSchema, nameSchema } from './fieldSchemas.js';
import { MAX_SCAN_PAGE_COUNT } from './limits.js';

export const DOCUMENT_KIND_LABELS = {
  contract: 'Contracts',
  invoice: 'Invoices',
  statement: 'Statements',
  id_scan: 'IDs',
};

/** Returns the ID of the document of `type` ("contract", "receipt", "invoice" or "statement") for one record. */
export function buildDocumentId(type, recordId) {
  return `${type}:${recordId}`;
}

export const documentReferenceSchema = z.object({ documentId: idSchema });

export const scanDocumentSchema = documentReferenceSchema.extend({
  passengerId: idSchema,
  pages: z.int().min(1).max(MAX_SCAN_PAGE_COUNT),
});

export const clientDocumentSchema = documentReferenceSchema.extend({
  userId: idSchema,
  kind: z.enum(['contract', 'invoice', 'statement']),
  title: nameSchema.min(1, 'Enter a title.'),
});
