import type { Client, Config, Event } from '@bugsnag/expo';

import { createCrashReport } from './crashReport';
import type { CrashReporter } from './crashReporter';

/** React Native handles a fatal error only after its delivery has ended, so this is short. */
const DELIVERY_TIMEOUT_MS = 3000;

export interface BugsnagOptions {
  /** Reporting is off if this is undefined or empty. */
  apiKey: string | undefined;
  appVersion: string;
  osVersion: string;
  endpoints?: Config['endpoints'];
}

interface EventPayload {
  apiKey: string;
  notifier: object;
  events: Event[];
}

interface Delivery {
  sendEvent(payload: EventPayload, onComplete: () => void): void;
}

/** The client's extension point for transports, which its type declarations omit. */
interface ClientWithDelivery extends Client {
  _setDelivery(createDelivery: (client: { _config: Required<Config> }) => Delivery): void;
}

function removeBreadcrumbsAndMetadata(event: Event): void {
  // `clearMetadata` needs a section name, and no public method lists the sections.
  Object.assign(event, { breadcrumbs: [], _metadata: {} });
}

async function postEvents(url: string, payload: EventPayload, osVersion: string): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DELIVERY_TIMEOUT_MS);
  try {
    await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Bugsnag-Api-Key': payload.apiKey,
        'Bugsnag-Payload-Version': '4',
      },
      body: JSON.stringify({
        notifier: payload.notifier,
        events: payload.events.map((event) => createCrashReport(event, osVersion)),
      }),
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timer);
  }
}

export function createBugsnagCrashReporter(options: BugsnagOptions): CrashReporter {
  const { apiKey, appVersion, osVersion, endpoints } = options;
  if (!apiKey) return { notify: () => undefined };

  // Loaded here, so that a build without a key never evaluates the library.
  const Bugsnag: typeof import('@bugsnag/expo').default = require('@bugsnag/expo');
  const client = Bugsnag.createClient({
    apiKey,
    appVersion,
    endpoints,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: removeBreadcrumbsAndMetadata,
  }) as ClientWithDelivery;

  // One attempt and no queue: a report that cannot be sent is dropped.
  client._setDelivery(({ _config }) => ({
    sendEvent(payload, onComplete) {
      postEvents(_config.endpoints.notify, payload, osVersion)
        .catch(() => undefined)
        .finally(onComplete);
    },
  }));

  return {
    notify(error) {
      try {
        client.notify(error instanceof Error ? error : new Error('A non-error value was thrown'));
      } catch {
        // The client throws on a circular `cause` chain, and a reporter must not add a failure.
      }
    },
  };
}
