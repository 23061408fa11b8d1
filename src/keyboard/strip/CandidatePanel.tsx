import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useSession } from '../session/sessionContext';
import { CandidateButton } from './CandidateButton';

/** All candidates, in place of the keys. */
export function CandidatePanel({ height }: { height: number }): ReactElement {
  const { typing, navigation } = useSession();
  const candidates = useStore(typing.store, (state) => state.candidates);
  const isEmpty = candidates.length === 0;

  // The composition can end from outside, such as by a tap in the field.
  useEffect(() => {
    if (isEmpty) navigation.closePanel();
  }, [isEmpty, navigation]);

  return (
    <ScrollView
      testID="candidate-panel"
      style={{ height, flexGrow: 0 }}
      keyboardShouldPersistTaps="always"
      contentContainerClassName="flex-row flex-wrap gap-1 p-1.5"
    >
      {candidates.map((candidate, index) => (
        <CandidateButton
          key={index}
          candidate={candidate}
          isBest={index === 0}
          className="h-11 max-w-full grow bg-card"
        />
      ))}
    </ScrollView>
  );
}
