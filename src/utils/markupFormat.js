import { z } from 'zod';

const MARKUP_VERSION = 1;
const COORDINATE_DECIMAL_COUNT = 4;

// Fractions of the page's width and height, from its top left corner.
const pointSchema = z.tuple([z.number(), z.number()]);

const baseMarkSchema = z.object({ id: z.string(), pageNumber: z.int().min(1) });

const strokeSchema = baseMarkSchema.extend({
  type: z.enum(['pen', 'highlighter']),
  color: z.string(),
  // A fraction of the page's width.
  width: z.number().positive(),
  points: z.array(pointSchema).min(1),
});

const noteSchema = baseMarkSchema.extend({ type: z.literal('note'), point: pointSchema, text: z.string() });

const markupSchema = z.object({
  version: z.literal(MARKUP_VERSION),
  marks: z.array(z.discriminatedUnion('type', [strokeSchema, noteSchema])),
});

/** Returns the marks in `json`, or none if it is null. Throws if `json` is malformed or has another version. */
export function parseMarkup(json) {
  return json === null ? [] : markupSchema.parse(JSON.parse(json)).marks;
}

export function serializeMarkup(marks) {
  return JSON.stringify({ version: MARKUP_VERSION, marks });
}

export function roundPoint(point) {
  return point.map((fraction) => Number(fraction.toFixed(COORDINATE_DECIMAL_COUNT)));
}
