import { useLayoutEffect, useReducer, useState } from 'react';

import { getNextPage } from '@/domain/layouts/keyAction';
import { TouchTracker, type TrackerOptions } from '@/domain/layouts/touch/touchTracker';

/** Returns a tracker that follows `options`. A new `sessionId` cancels the press in progress. */
export function useTouchTracker(options: TrackerOptions, sessionId: number): TouchTracker {
  const [tracker] = useState(() => new TouchTracker(options));
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useLayoutEffect(() => {
    tracker.setOptions({
      ...options,
      onKeyAction: (action) => {
        options.onKeyAction(action);
        // The tracker has assumed the new page. This corrects it if the `page` prop stays the same.
        if (getNextPage(options.page, action) !== options.page) requestRender();
      },
    });
  });

  useLayoutEffect(() => () => tracker.cancelPress(), [tracker, sessionId]);

  return tracker;
}
