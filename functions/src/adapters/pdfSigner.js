import { pdflibAddPlaceholder } from '@signpdf/placeholder-pdf-lib';
import { P12Signer } from '@signpdf/signer-p12';
import { SignPdf } from '@signpdf/signpdf';
import { ParseSpeeds, PDFDocument } from 'pdf-lib';

// In hexadecimal digits. It holds a 4,096-bit signature with its certificate chain.
const SIGNATURE_LENGTH = 20_000;

/**
 * Resolves with `bytes` plus a detached PKCS#7 signature over the whole file. `signingCertificate` is a base64 PKCS#12
 * archive that holds an RSA key.
 */
export async function signPdf(bytes, { signerName, reason, signedAt }, { signingCertificate, signingPassphrase }) {
  const signingTime = new Date(signedAt);
  const document = await PDFDocument.load(bytes, { updateMetadata: false, parseSpeed: ParseSpeeds.Fastest });
  pdflibAddPlaceholder({
    pdfDoc: document,
    name: signerName,
    reason,
    contactInfo: '',
    location: '',
    signingTime,
    signatureLength: SIGNATURE_LENGTH,
  });
  const unsignedBytes = await document.save({ useObjectStreams: false, objectsPerTick: Infinity });

  // A P12Signer consumes its certificate buffer, so it can sign only one document.
  const signer = new P12Signer(Buffer.from(signingCertificate, 'base64'), { passphrase: signingPassphrase });
  return new SignPdf().sign(unsignedBytes, signer, signingTime);
}
