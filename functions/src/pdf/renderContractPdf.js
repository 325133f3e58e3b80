import { drawFields, drawFullWidthText, drawHeading, drawRule } from './blocks.js';
import { createCustomerField, createInstantField, createOperatorField } from './fields.js';
import { renderDocument } from './renderDocument.js';
import { isValidSignaturePng } from './signatureImage.js';
import { COLORS, CONTENT, TEXT_STYLES } from './theme.js';

const CLAUSE_GAP = 14;
const SIGNATURE_SIZE = { width: 330, height: 84 };
const SIGNATURE_BLOCK_HEIGHT = SIGNATURE_SIZE.height + 110;

function drawSignatureBlock(document, { signaturePng, signerName, signedAt, termsHash }) {
  drawHeading(document, 'Signature', SIGNATURE_BLOCK_HEIGHT);

  const { width, height } = SIGNATURE_SIZE;
  const { y } = document;
  document.image(signaturePng, CONTENT.left, y, { fit: [width, height], valign: 'bottom' });
  drawRule(document, y + height, { color: COLORS.accent, width });
  document.y = y + height + 10;

  drawFields(document, [
    { label: 'Signed by', value: signerName, detail: 'Signed electronically' },
    createInstantField('Signed on', signedAt),
  ]);
  drawFullWidthText(document, 'Fingerprint of the terms shown at signing', TEXT_STYLES.footnote);
  drawFullWidthText(document, termsHash, TEXT_STYLES.small);
}

export async function renderContractPdf(contract) {
  const { operator, customer, contractNumber, terms, signedAt, signaturePng } = contract;
  if (!isValidSignaturePng(signaturePng)) {
    throw new TypeError('signaturePng must be a PNG that isValidSignaturePng accepts');
  }
  const header = { operator, title: terms.title, subtitle: contractNumber, reference: `Contract ${contractNumber}` };

  return renderDocument(header, (document) => {
    drawFields(document, [
      createCustomerField('Member', customer),
      createOperatorField('Operator', operator),
      createInstantField('Date', signedAt),
    ]);
    drawRule(document, document.y, { color: COLORS.accent });
    document.y += CLAUSE_GAP;
    for (const { heading, body } of terms.sections) {
      drawHeading(document, heading);
      drawFullWidthText(document, body, TEXT_STYLES.paragraph);
      document.y += CLAUSE_GAP;
    }
    drawSignatureBlock(document, contract);
  });
}
