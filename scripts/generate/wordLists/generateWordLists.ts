import { fork } from 'node:child_process';
import path from 'node:path';

import { SUGGESTION_LANGUAGES } from '@/domain/spelling/spellingLanguages';

const PROCESS_COUNT = 4;

/**
 * Starts child processes, because checking half a million words takes over 30 s on one core.
 * The parent exits after its children, and fails if one of them does.
 */
export function generateWordLists(): void {
  for (let processIndex = 0; processIndex < PROCESS_COUNT; processIndex += 1) {
    const languageCodes = SUGGESTION_LANGUAGES.filter(
      (_, index) => index % PROCESS_COUNT === processIndex,
    );
    fork(path.join(__dirname, 'wordListProcess.ts'), languageCodes).on('exit', (exitCode) => {
      if (exitCode !== 0) process.exitCode = 1;
    });
  }
}
