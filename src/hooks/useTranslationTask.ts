import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/runtime';
import { createTranslationTask, type TranslationTask } from '@/domain/translation/translationTask';

/** One task for the lifetime of the component. Its message text ends with the component. */
export function useTranslationTask(): TranslationTask {
  const { translator } = useServices();
  const [task] = useState(() => createTranslationTask(translator));

  useEffect(() => task.clearTranslation, [task]);

  return task;
}
