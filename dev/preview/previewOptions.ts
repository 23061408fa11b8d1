import type { FakeRuntime, Scenario } from '../scenario';

export const PANES = ['app', 'chat', 'notes', 'controls'] as const;

export type Pane = (typeof PANES)[number];

export interface PreviewOptions extends Scenario {
  pane?: Pane;
}

declare global {
  interface Window {
    sotto: FakeRuntime;
  }
}

export const PREVIEW_OPTIONS_KEY = 'previewOptions';

export function readPreviewOptions(): PreviewOptions {
  return JSON.parse(sessionStorage.getItem(PREVIEW_OPTIONS_KEY) ?? '{}');
}

export function restartPreview(options: PreviewOptions): void {
  sessionStorage.setItem(PREVIEW_OPTIONS_KEY, JSON.stringify(options));
  location.assign('/');
}
