import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const SOURCE_FILE_PATTERN = /\.(ts|tsx|kt|java|xml)$/;
const EXCLUDED_PATH_PATTERN = /\.test\.tsx?$|[\\/]android[\\/]build[\\/]/;

/** `filePath` is absolute, or relative to the project root. */
export function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

/** Lists the shipped source files under `directory`, relative to the project root. */
export function listSourceFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .map((filePath) => path.join(directory, filePath))
    .filter(
      (filePath) => SOURCE_FILE_PATTERN.test(filePath) && !EXCLUDED_PATH_PATTERN.test(filePath),
    );
}

/** Returns `file:line` for each source line under `directories` that matches `pattern`. */
export function findMatches(directories: string[], pattern: RegExp): string[] {
  return directories.flatMap(listSourceFiles).flatMap((filePath) =>
    readProjectFile(filePath)
      .split('\n')
      .flatMap((line, index) => (pattern.test(line) ? [`${filePath}:${index + 1}`] : [])),
  );
}
