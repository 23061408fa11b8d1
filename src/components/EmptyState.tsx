import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Prompt, type PromptProps } from './Prompt';

/** A `Prompt` in place of a screen's list. It scrolls on a short screen. */
export function EmptyState(promptProps: PromptProps): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow justify-center px-3 pb-20">
      <Prompt {...promptProps} />
    </ScrollView>
  );
}
