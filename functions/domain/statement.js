import { z } from 'zod';

import { currencySchema, idSchema, localDateSchema, nameSchema } from './fieldSchemas.js';
import { addLocalMonths } from './localTime.js';
import { MAX_STATEMENT_LINE_CENTS, MAX_STATEMENT_LINE_COUNT } from './statementLimits.js';

export const TREND_MONTH_COUNT = 12;

const statementLineSchema = z.object({
  date: localDateSchema.nullable().default(null),
  category: nameSchema.min(1),
  description: nameSchema,
  vendor: nameSchema.default(''),
  amountCents: z.int().min(-MAX_STATEMENT_LINE_CENTS).max(MAX_STATEMENT_LINE_CENTS),
});

export const newStatementSchema = z.object({
  userId: idSchema,
  aircraftId: idSchema,
  statementId: idSchema,
  month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Choose a month.'),
  currency: currencySchema,
  lines: z
    .array(z.unknown())
    .min(1, 'A statement needs a line.')
    .max(MAX_STATEMENT_LINE_COUNT)
    .pipe(z.array(statementLineSchema)),
});

export function sumLineCents(lines) {
  return lines.reduce((sum, line) => sum + line.amountCents, 0);
}

/** Returns `{ category, subtotalCents, lines }` in order of first appearance. Letter case does not split a category. */
export function groupLinesByCategory(lines) {
  const linesByKey = new Map();
  for (const line of lines) {
    const key = line.category.toLowerCase();
    if (!linesByKey.has(key)) {
      linesByKey.set(key, []);
    }
    linesByKey.get(key).push(line);
  }
  return [...linesByKey.values()].map((groupLines) => ({
    category: groupLines[0].category,
    subtotalCents: sumLineCents(groupLines),
    lines: groupLines,
  }));
}

function divideByHours(cents, hours) {
  return hours > 0 ? Math.round(cents / hours) : null;
}

/** Compares `statement` with the current revisions of earlier months. Statements in another currency are left out. */
export function analyzeStatement(statement, currentStatements) {
  const statements = [
    statement,
    ...currentStatements.filter(({ month, currency }) => month < statement.month && currency === statement.currency),
  ];
  const getTotalCents = (month) => statements.find((candidate) => candidate.month === month)?.totalCents ?? null;
  const trend = Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const month = addLocalMonths(statement.month, index + 1 - TREND_MONTH_COUNT);
    return { month, totalCents: getTotalCents(month) };
  });
  const previous = trend.at(-2);
  const yearStatements = statements.filter(({ month }) => month.slice(0, 4) === statement.month.slice(0, 4));

  return {
    trend,
    previousMonth: previous.month,
    changeCents: previous.totalCents === null ? null : statement.totalCents - previous.totalCents,
    yearToDateCents: yearStatements.reduce((sum, { totalCents }) => sum + totalCents, 0),
    centsPerFlightHour: divideByHours(statement.totalCents, statement.flightHours),
  };
}
