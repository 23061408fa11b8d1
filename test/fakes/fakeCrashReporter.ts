import type { CrashReporter } from '@/services/crashReporter/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  notify(error: unknown): void {
    this.errors.push(error);
  }
}
