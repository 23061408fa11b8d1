import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';

import { useKeyboardState, useSession } from '../session/sessionContext';
import { CandidateButton } from './CandidateButton';

/** The row renders at each keystroke. The rest of the candidates are in the expanded panel. */
const ROW_CANDIDATE_COUNT = 10;

export function CandidateRow(): ReactElement {
  const { t } = useTranslation();
  const { typing, navigation } = useSession();
  const { panel } = useKeyboardState();
  const candidates = useStore(typing.store, (state) => state.candidates);
  const isExpanded = panel?.type === 'candidates';

  return (
    <>
      <ScrollView
        // A new list starts at its best candidate.
        key={candidates[0]?.text}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="px-1"
      >
        {candidates.slice(0, ROW_CANDIDATE_COUNT).map((candidate, index) => (
          <CandidateButton key={index} candidate={candidate} isBest={index === 0} className="h-9" />
        ))}
      </ScrollView>
      {(panel === null || isExpanded) && (
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          iconSize={20}
          color="muted"
          label={t(isExpanded ? 'keyboard.strip.fewerCandidates' : 'keyboard.strip.moreCandidates')}
          onPress={() => navigation.togglePanel('candidates')}
        />
      )}
    </>
  );
}
