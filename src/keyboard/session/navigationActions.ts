import { selectProLimits, selectRemainingLiveCount } from '@/contexts/runtimeSelectors';
import { countLiveActivation } from '@/domain/pro/liveQuota';

import type { Dictation } from '../voice/dictation';
import { CLOSED_VIEWS, type KeyboardMode, type KeyboardPanel } from './keyboardState';
import type { SessionCore } from './sessionCore';

/** Switches between the modes and the panels. */
export interface NavigationActions {
  /** The selected tab ends dictation or closes an open panel, or else returns to direct typing. */
  pressTab(tab: Exclude<KeyboardMode, 'direct'>): void;
  selectMode(mode: KeyboardMode): void;
  /** Replaces the limit view with Live if a new day or Pro has lifted the limit. */
  resumeBlockedLive(): void;
  /** After a crash. Unlike `selectMode`, it is not remembered as the user's choice. */
  returnToDirectTyping(): void;
  openPanel(panel: KeyboardPanel): void;
  togglePanel(type: 'emoji' | 'phrases' | 'pairs' | 'candidates'): void;
  closePanel(): void;
  /** Shows the keys under a search query, or under the received text. */
  startEditing(): void;
  stopEditing(): void;
}

export function createNavigationActions(
  core: SessionCore,
  dictation: Dictation,
): NavigationActions {
  const { runtime, store, targets } = core;
  const { settings, liveQuota } = runtime.stores;

  function countLiveUse(): void {
    if (selectProLimits(runtime).isPro) return;
    const now = runtime.services.clock.getNow();
    liveQuota.applyChanges(countLiveActivation(liveQuota.getState(), now));
  }

  function selectMode(mode: KeyboardMode): void {
    dictation.stopDictation();
    const previous = store.getState();
    const isLiveBlocked = mode === 'live' && selectRemainingLiveCount(runtime) === 0;
    const keepsBox = mode !== 'receive' && previous.mode !== 'receive';
    const messageLanguages = keepsBox ? previous.messageLanguages : null;
    store.setState({ ...CLOSED_VIEWS, mode, isLiveBlocked, messageLanguages });
    if (mode === 'live' && !isLiveBlocked) countLiveUse();

    if (previous.input.fieldType === 'message' && (mode === 'direct' || mode === 'compose')) {
      settings.applyChanges({ messageFieldMode: mode });
    }
  }

  function openPanel(panel: KeyboardPanel): void {
    dictation.stopDictation();
    // Behind the limit view there is no visible box for an emoji to go to.
    if (store.getState().isLiveBlocked) selectMode('compose');
    // The candidates belong to the text being edited, so opening them does not end the editing.
    const isEditing = panel.type === 'candidates' && store.getState().isEditing;
    store.setState({ panel, isEditing, banner: null });
  }

  function closePanel(): void {
    const isCandidatePanel = store.getState().panel?.type === 'candidates';
    store.setState(isCandidatePanel ? { panel: null } : { panel: null, isEditing: false });
  }

  return {
    selectMode,
    openPanel,
    closePanel,
    resumeBlockedLive() {
      if (store.getState().isLiveBlocked && selectRemainingLiveCount(runtime) > 0)
        selectMode('live');
    },
    returnToDirectTyping() {
      dictation.stopDictation();
      store.setState({ ...CLOSED_VIEWS, mode: 'direct' });
    },
    pressTab(tab) {
      const { mode, panel } = store.getState();
      if (tab !== mode) selectMode(tab);
      else if (dictation.store.getState().isListening) dictation.stopDictation();
      else if (panel) closePanel();
      else selectMode('direct');
    },
    togglePanel(type) {
      if (store.getState().panel?.type === type) closePanel();
      else openPanel({ type });
    },
    startEditing() {
      targets.queryBox.setText('');
      store.setState({ isEditing: true, banner: null });
      core.typing.resetKeys();
    },
    stopEditing: () => store.setState({ isEditing: false }),
  };
}
