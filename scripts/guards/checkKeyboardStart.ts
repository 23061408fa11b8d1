import assert from 'node:assert/strict';

import { listStartModules } from '../../bench/bundle/listStartModules';
import { exportAndroidBundle, listBundleSources } from './exportAndroidBundle';

/** Runs the release bundle up to the keyboard's first render, and returns a summary of it. */
export async function checkKeyboardStart(): Promise<string> {
  const bundlePath = exportAndroidBundle('javascript');
  const { moduleCount, evaluatedPaths, forbiddenPaths } = await listStartModules(
    bundlePath,
    listBundleSources(bundlePath),
  );
  assert.deepEqual(forbiddenPaths, []);
  return `Keyboard start: ${evaluatedPaths.length} of ${moduleCount} modules evaluated`;
}
