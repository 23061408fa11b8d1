import { checkBundle } from './checkBundle';
import { checkManifest } from './checkManifest';

async function checkAndroid(): Promise<void> {
  process.stdout.write(`${await checkManifest()}\n`);
  process.stdout.write(`${checkBundle()}\n`);
}

// Node prints a rejection and exits with a non-zero code.
void checkAndroid();
