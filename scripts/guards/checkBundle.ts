import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import { exportAndroidBundle, listBundleSources } from './exportAndroidBundle';

const MAX_BYTECODE_MB = 20;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/(src|modules)\/.*\.test\.tsx?$/;

/** Exports the release bytecode, and returns a summary of it. */
export function checkBundle(): string {
  const bytecodePath = exportAndroidBundle('bytecode');
  const sources = listBundleSources(bytecodePath);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  const sizeMB = statSync(bytecodePath).size / 1e6;
  assert.ok(
    sizeMB <= MAX_BYTECODE_MB,
    `sizeMB must be at most ${MAX_BYTECODE_MB}, received ${sizeMB}`,
  );
  return `Bytecode: ${sizeMB.toFixed(1)} MB from ${sources.length} source files`;
}
