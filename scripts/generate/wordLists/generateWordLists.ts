import { fork } from 'node:child_process';
import path from 'node:path';

import { AUTOCORRECT_LANGUAGES, SUGGESTION_LANGUAGES } from '@/domain/spelling/spellingLanguages';

const PROCESS_COUNT = 4;

/**
 * Starts child processes, because checking half a million words takes over 30 s on one core.
 * The parent exits after its children, and fails if one of them does.
 */
export function generateWordLists(): void {
  // The large lists come first, which spreads them over the processes.
  const orderedLanguages = [...new Set([...AUTOCORRECT_LANGUAGES, ...SUGGESTION_LANGUAGES])];
  for (let processIndex = 0; processIndex < PROCESS_COUNT; processIndex += 1) {
    const languageCodes = orderedLanguages.filter(
      (_, index) => index % PROCESS_COUNT === processIndex,
    );
    fork(path.join(__dirname, 'wordListProcess.ts'), languageCodes).on('exit', (exitCode) => {
      if (exitCode !== 0) process.exitCode = 1;
    });
  }
}
