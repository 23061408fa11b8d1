import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from './runExpoTool';
import { PROJECT_ROOT, readProjectFile } from './sourceFiles';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, '_expo/static/js/android');
const MAX_BYTECODE_MB = 20;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/(src|modules)\/.*\.test\.tsx?$/;

/** Exports the release bytecode to `dist/`, and returns a summary of it. */
export function checkBundle(): string {
  const options = ['--platform', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  runExpoTool('cli', ['export', ...options]);
  const bytecodeName = readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith('.hbc'));
  assert.ok(bytecodeName, `${BUNDLE_DIRECTORY} must contain a .hbc file`);
  const bytecodePath = path.join(BUNDLE_DIRECTORY, bytecodeName);

  const { sources }: { sources: string[] } = JSON.parse(readProjectFile(`${bytecodePath}.map`));
  assert.ok(sources.includes('/index.ts'), 'sources must be relative to the project root');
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
