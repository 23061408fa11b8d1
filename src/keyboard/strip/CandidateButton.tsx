import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Candidate } from '@/domain/composers/composer';

import { useSession } from '../session/sessionContext';

interface CandidateButtonProps {
  candidate: Candidate;
  isBest: boolean;
  className: string;
}

export function CandidateButton({
  candidate,
  isBest,
  className,
}: CandidateButtonProps): ReactElement {
  const { store, typing, navigation } = useSession();

  function pickCandidate(): void {
    typing.pickCandidate(candidate);
    if (store.getState().panel?.type === 'candidates') navigation.closePanel();
  }

  return (
    <Pressable
      role="button"
      className={`min-w-11 items-center justify-center rounded-lg px-2.5 active:bg-border ${className}`}
      onPress={pickCandidate}
    >
      <AppText variant="candidate" color={isBest ? 'link' : 'foreground'} numberOfLines={1}>
        {candidate.text}
      </AppText>
    </Pressable>
  );
}
