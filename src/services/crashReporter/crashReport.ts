import type { Event, Stackframe } from '@bugsnag/expo';

/** Hermes prefixes the file name in the frames of a release build. */
const BUNDLE_FILE_NAMES = ['index.android.bundle', 'address at index.android.bundle'];
const ERROR_CLASS_PATTERN = /^[A-Za-z]*(Error|Exception)$/;

/** Every field that leaves the phone, in the format of Bugsnag's error reporting API. */
export interface CrashReport {
  exceptions: { errorClass: string; type: string; stacktrace: Stackframe[] }[];
  unhandled: boolean;
  app: { version: string | undefined };
  device: { osName: string; osVersion: string };
}

// `error.stack` starts with the message, so the parser can take a line of the message for a frame.
function isBundleFrame(frame: Stackframe, errorMessage: string): boolean {
  return (
    BUNDLE_FILE_NAMES.includes(frame.file) &&
    !errorMessage.includes(`${frame.file}:${frame.lineNumber}`)
  );
}

/** Copies the allowed fields, so that a field that the client adds later is never sent. */
export function createCrashReport(event: Event, osVersion: string): CrashReport {
  return {
    exceptions: event.errors.map(({ errorClass, errorMessage, type, stacktrace }) => ({
      errorClass: ERROR_CLASS_PATTERN.test(errorClass) ? errorClass : 'Error',
      type,
      stacktrace: stacktrace
        .filter((frame) => isBundleFrame(frame, errorMessage))
        // The source map restores the function names from these positions.
        .map(({ file, lineNumber, columnNumber }) => ({
          file,
          lineNumber,
          columnNumber,
          method: 'anonymous',
        })),
    })),
    unhandled: event.unhandled,
    app: { version: event.app.version },
    device: { osName: 'android', osVersion },
  };
}
