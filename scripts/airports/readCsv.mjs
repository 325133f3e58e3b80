import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

export function readCsv(directory, fileName) {
  return Papa.parse(readFileSync(path.join(directory, fileName), 'utf8'), { header: true, skipEmptyLines: true }).data;
}
