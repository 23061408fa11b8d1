import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { isSensitiveField } from '@/domain/typing/field';

import { DraftCard } from './draft/DraftCard';
import { selectKeyboardMetrics } from './keyboardMetrics';
import { Keys } from './keys/Keys';
import {
  LiveLimitPanel,
  OpenPanel,
  ReceivePanel,
  SearchPanel,
  VoicePanel,
} from './panels/lazyPanels';
import { useKeyboardState, useSession, useSessionValue } from './session/sessionContext';
import { CandidatePanel } from './strip/CandidatePanel';
import { SuggestionStrip } from './strip/SuggestionStrip';
import { PrivateFieldBar } from './topBar/PrivateFieldBar';
import { TopBar } from './topBar/TopBar';

/** Returns the view that covers everything under the top bar, or null if the keys show. */
function useCoveringView(): ReactElement | null {
  const { mode, panel, isEditing, isLiveBlocked } = useKeyboardState();
  const isListening = useStore(useSession().voice.dictation.store, (state) => state.isListening);

  if (isListening) return <VoicePanel />;
  if (panel && panel.type !== 'candidates') return <OpenPanel panel={panel} />;
  if (isLiveBlocked) return <LiveLimitPanel />;
  return mode === 'receive' && !isEditing ? <ReceivePanel /> : null;
}

/** Arranges the keyboard's parts for the current field, mode and panel. */
export function KeyboardView(): ReactElement {
  const { input, mode, panel, isEditing } = useKeyboardState();
  const { bodyHeight, gridHeight, isLandscape } = useSessionValue(selectKeyboardMetrics);
  const coveringView = useCoveringView();
  const isSearching = isEditing && panel !== null && panel.type !== 'candidates';

  function renderHeader(): ReactElement {
    if (isSensitiveField(input.fieldType)) return <PrivateFieldBar />;
    if (isSearching) return <SearchPanel panel={panel} />;
    // React keeps each component's previous render, so `key` unmounts that text at a hide.
    const strip = !coveringView && <SuggestionStrip key={`strip-${input.sessionId}`} />;
    return (
      <>
        <TopBar>{isLandscape && strip}</TopBar>
        {!coveringView && mode !== 'direct' && <DraftCard key={`draft-${input.sessionId}`} />}
        {!isLandscape && strip}
      </>
    );
  }

  function renderBody(): ReactElement {
    if (panel?.type === 'candidates') return <CandidatePanel height={gridHeight} />;
    if (isSearching || !coveringView) return <Keys />;
    return <View style={{ height: bodyHeight }}>{coveringView}</View>;
  }

  return (
    <>
      {renderHeader()}
      {renderBody()}
    </>
  );
}
