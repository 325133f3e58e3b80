import { createHash, verify } from 'node:crypto';

import { requireNative } from './requireNative';

const { asn1, pkcs7, pki } = requireNative('node-forge');

const convertToBuffer = (binaryString) => Buffer.from(binaryString, 'binary');

/** Returns the signature and the bytes around it, or null unless the two make up the whole file. */
function splitSignedPdf(pdf) {
  const match = /\/ByteRange \[0 (\d+) (\d+) (\d+)\]/.exec(pdf.toString('binary'));
  const [signatureStart, signatureEnd, trailerLength] = match?.slice(1).map(Number) ?? [];
  if (signatureEnd + trailerLength !== pdf.length) {
    return null;
  }
  return {
    signedBytes: Buffer.concat([pdf.subarray(0, signatureStart), pdf.subarray(signatureEnd)]),
    signatureBytes: Buffer.from(pdf.toString('binary', signatureStart + 1, signatureEnd - 1), 'hex'),
  };
}

/** Reports whether a PKCS#7 signature covers all of `bytes` and matches its embedded certificate. */
export function verifyPdfSignature(bytes) {
  const parts = splitSignedPdf(Buffer.from(bytes));
  if (!parts) {
    return false;
  }
  // The positions of these fields are defined in RFC 5652, section 5.
  const contentInfo = asn1.fromDer(parts.signatureBytes.toString('binary'), { parseAllBytes: false });
  const [signedData] = contentInfo.value[1].value;
  const [signerInfo] = signedData.value.at(-1).value;
  const attributes = signerInfo.value[3].value;
  const signature = convertToBuffer(signerInfo.value[5].value);

  const digestAttribute = attributes.find(({ value: [type] }) => asn1.derToOid(type.value) === pki.oids.messageDigest);
  const signedDigest = convertToBuffer(digestAttribute.value[1].value[0].value);
  const attributeSet = asn1.create(asn1.Class.UNIVERSAL, asn1.Type.SET, true, attributes);
  const publicKey = pki.publicKeyToPem(pkcs7.messageFromAsn1(contentInfo).certificates[0].publicKey);
  return (
    signedDigest.equals(createHash('sha256').update(parts.signedBytes).digest()) &&
    verify('sha256', convertToBuffer(asn1.toDer(attributeSet).getBytes()), publicKey, signature)
  );
}

/** Resolves with the text of the PDF in `bytes`: one line per page, with single spaces between words. */
export async function extractPdfText(bytes) {
  const { getDocument } = requireNative('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(bytes), isEvalSupported: false }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const pageText = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    pageTexts.push(pageText.replace(/\s+/g, ' '));
  }
  await document.destroy();
  return pageTexts.join('\n');
}
