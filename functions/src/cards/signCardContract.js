import { buildDocumentId } from '@aurelane/domain/document';

import { updateCard } from './cardRecords.js';
import { createRefusal } from '../core/errors.js';
import { buildReferenceNumber } from '../core/hash.js';
import { getUserCollection, requireRecord } from '../core/records.js';
import { fetchPdfParties, runTransactionWithPdf } from '../documents/issuedPdfs.js';

async function renderSignedContract(dependencies, { id, userId, terms, termsHash }, signature) {
  const { isValidSignaturePng } = await import('../pdf/signatureImage.js');
  if (!(await isValidSignaturePng(signature.signaturePng))) {
    throw createRefusal('signature-invalid', 'signaturePng is not a valid PNG image');
  }
  const { renderContractPdf } = await import('../pdf/renderContractPdf.js');
  const parties = await fetchPdfParties(dependencies, userId);
  return renderContractPdf({
    ...parties,
    ...signature,
    contractNumber: buildReferenceNumber('JC', userId, id),
    terms,
    termsHash,
  });
}

export async function signCardContract(dependencies, caller, { cardId, termsHash, signaturePng }) {
  const cardReference = getUserCollection(dependencies.firestore, caller.userId, 'jetCards').doc(cardId);
  const card = await requireRecord(cardReference);
  if (card.termsHash !== termsHash) {
    throw createRefusal('terms-changed', `termsHash must be ${card.termsHash}, received ${termsHash}`);
  }
  if (card.status !== 'pending_signature') {
    return;
  }

  const signer = { signerName: caller.name, signedAt: dependencies.getCurrentTime() };
  const pdf = await renderSignedContract(dependencies, card, {
    ...signer,
    signaturePng: Buffer.from(signaturePng, 'base64'),
  });
  await runTransactionWithPdf(dependencies, caller.userId, pdf, async (transaction, attachPdf) => {
    if ((await transaction.requireRecord(cardReference)).status === 'pending_signature') {
      attachPdf({
        id: buildDocumentId('contract', cardId),
        kind: 'contract',
        title: `Jet Card agreement, ${card.planName}`,
      });
      updateCard(transaction, card, { status: 'pending_payment', ...signer });
    }
  });
}
