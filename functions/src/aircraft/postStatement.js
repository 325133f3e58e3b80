import { getMonthHours } from '@aurelane/domain/aircraft';
import { formatMonthAndYear } from '@aurelane/domain/dateFormat';
import { buildDocumentId } from '@aurelane/domain/document';
import { groupLinesByCategory, sumLineCents } from '@aurelane/domain/statement';

import { createRefusal } from '../core/errors.js';
import { fetchRecord, fetchRecords, getUserCollection, requireRecord } from '../core/records.js';
import { fetchPdfParties, runTransactionWithPdf } from '../documents/issuedPdfs.js';
import { notifyUser } from '../notifications/notifyUser.js';

function formatTitle({ tailNumber, month, revision }) {
  return `${tailNumber}, ${formatMonthAndYear(`${month}-01`)}${revision > 1 ? `, revision ${revision}` : ''}`;
}

function buildStatement({ month, currency, lines }, aircraft, revision, signedAt) {
  return {
    aircraftId: aircraft.id,
    tailNumber: aircraft.tailNumber,
    month,
    revision,
    isCurrent: true,
    currency,
    totalCents: sumLineCents(lines),
    lineCount: lines.length,
    flightHours: getMonthHours(aircraft, month).monthHours,
    signedAt,
  };
}

async function createStatement(dependencies, reference, input) {
  const { firestore, getCurrentTime, settings } = dependencies;
  const { userId, aircraftId, month, lines } = input;
  const currentRevisionQuery = reference.parent
    .where('aircraftId', '==', aircraftId)
    .where('month', '==', month)
    .where('isCurrent', '==', true);
  const [aircraft, [replacedStatement], parties, { renderStatementPdf }] = await Promise.all([
    requireRecord(getUserCollection(firestore, userId, 'aircraft').doc(aircraftId)),
    fetchRecords(currentRevisionQuery),
    fetchPdfParties(dependencies, userId),
    import('../pdf/renderStatementPdf.js'),
  ]);
  const statement = buildStatement(input, aircraft, (replacedStatement?.revision ?? 0) + 1, getCurrentTime());
  const pdf = await renderStatementPdf(
    { ...parties, ...statement, aircraft, categories: groupLinesByCategory(lines) },
    settings,
  );

  await runTransactionWithPdf(dependencies, userId, pdf, async (transaction, attachPdf) => {
    const [currentStatement] = await transaction.fetchRecords(currentRevisionQuery);
    if (currentStatement?.id === reference.id) {
      return;
    }
    // The signed PDF already shows its revision number.
    if (currentStatement?.id !== replacedStatement?.id) {
      throw createRefusal(
        'statement-changed',
        `Statement ${currentStatement.id} was posted for ${month} during this call`,
      );
    }
    if (replacedStatement) {
      transaction.updateRecord(reference.parent.doc(replacedStatement.id), { isCurrent: false });
    }
    const pdfKey = attachPdf({
      id: buildDocumentId('statement', reference.id),
      kind: 'statement',
      title: formatTitle(statement),
    });
    transaction.setRecord(reference, { ...statement, pdfKey, replacedStatementId: replacedStatement?.id ?? null });
    lines.forEach((line, index) =>
      transaction.setRecord(reference.collection('lines').doc(String(index)), {
        ...line,
        statementId: reference.id,
        index,
      }),
    );
  });
  return statement;
}

/** Posts a month's statement. Posting a month again adds a revision, and the earlier one keeps its lines and PDF. */
export async function postStatement(dependencies, _caller, input) {
  const { userId, statementId } = input;
  const reference = getUserCollection(dependencies.firestore, userId, 'statements').doc(statementId);
  const statement = (await fetchRecord(reference)) ?? (await createStatement(dependencies, reference, input));
  await notifyUser(dependencies, userId, { type: 'statement', recordId: statementId, body: formatTitle(statement) });
  return { statementId, revision: statement.revision };
}
