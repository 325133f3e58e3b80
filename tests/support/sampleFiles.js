import { requireNative } from './requireNative';

export const { createSamplePdf, createSampleSignature } = requireNative('./dev/server/seed/sampleFiles.js');
