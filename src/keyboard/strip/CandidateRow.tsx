import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';

import { useKeyboardState, useSession } from '../session/sessionContext';
import { CandidateButton } from './CandidateButton';

/** The row renders at each keystroke. The rest of the candidates are in the expanded panel. */
const ROW_CANDIDATE_COUNT = 8;
const ROW_STYLE = { direction: 'ltr' } as const;

export function CandidateRow(): ReactElement {
  const { t } = useTranslation();
  const { typing, navigation } = useSession();
  const { panel } = useKeyboardState();
  const candidates = useStore(typing.store, (state) => state.candidates);
  const isExpanded = panel?.type === 'candidates';
  const scrollRef = useRef<ScrollView>(null);

  // A new list starts at its best candidate. Remounting the row for that would double its cost.
  useEffect(() => scrollRef.current?.scrollTo({ x: 0, animated: false }), [candidates]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        style={ROW_STYLE}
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
