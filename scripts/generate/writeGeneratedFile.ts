import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/generated');

/** Writes `value` as JSON to `relativePath` under `src/generated`. */
export function writeGeneratedFile(relativePath: string, value: unknown): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, JSON.stringify(value));
}
