import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from './runExpoTool';
import { PROJECT_ROOT, readProjectFile } from './sourceFiles';

/** `javascript` is the code that the Hermes compiler turns into `bytecode`. Node can run it. */
const FORMAT_OPTIONS = { bytecode: [], javascript: ['--no-bytecode', '--no-minify'] };

/** Exports the production Android bundle to `dist/<format>`, and returns the bundle's path. */
export function exportAndroidBundle(format: keyof typeof FORMAT_OPTIONS): string {
  const outputDirectory = path.join(PROJECT_ROOT, 'dist', format);
  const options = ['--platform', 'android', '--source-maps', '--output-dir', outputDirectory];
  runExpoTool('cli', ['export', ...options, ...FORMAT_OPTIONS[format]]);

  const bundleDirectory = path.join(outputDirectory, '_expo/static/js/android');
  const bundleName = readdirSync(bundleDirectory).find((name) => /\.(hbc|js)$/.test(name));
  assert.ok(bundleName, `${bundleDirectory} must contain a .hbc or .js file`);
  return path.join(bundleDirectory, bundleName);
}

/** Lists the bundle's source files in order, each as `/` and its path from the project root. */
export function listBundleSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readProjectFile(`${bundlePath}.map`));
  assert.ok(sources.includes('/index.ts'), 'sources must be relative to the project root');
  return sources;
}
