import { checkBundle } from './checkBundle';
import { checkKeyboardStart } from './checkKeyboardStart';
import { checkManifest } from './checkManifest';

async function checkAndroid(): Promise<void> {
  process.stdout.write(`${await checkManifest()}\n`);
  process.stdout.write(`${checkBundle()}\n`);
  process.stdout.write(`${await checkKeyboardStart()}\n`);
}

// Node prints a rejection and exits with a non-zero code.
void checkAndroid();
