import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Preview } from './preview/Preview';
import { readPreviewOptions } from './preview/previewOptions';
import { createFakeRuntime } from './scenario';

const options = readPreviewOptions();
const runtime = createFakeRuntime(options);
runtime.services.translator.downloadDelayMs = 1200;
runtime.services.clipboard.text = '¿Nos vemos mañana en el mercado?';
// Browser tests and the developer console drive the fakes through this.
window.sotto = runtime;

registerRootComponent(function PreviewRoot(): ReactElement {
  return <Preview runtime={runtime} initialPane={options.pane ?? 'chat'} />;
});
