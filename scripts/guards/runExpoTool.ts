import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT } from './sourceFiles';

const ENVIRONMENT = { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Returns the tool's standard output, and throws if it exits with an error. */
export function runExpoTool(tool: 'cli' | 'autolinking', toolArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...toolArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: ENVIRONMENT,
  });
}
