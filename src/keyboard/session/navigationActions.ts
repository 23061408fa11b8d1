import { selectProLimits, selectRemainingLiveCount } from '@/contexts/runtimeSelectors';
import { countLiveActivation } from '@/domain/pro/liveQuota';

import type { Dictation } from '../voice/dictation';
import { CLOSED_VIEWS, type KeyboardMode, type KeyboardPanel } from './keyboardState';
import type { SessionCore } from './sessionCore';

/** Switches between the modes and the panels. */
export interface NavigationActions {
  /** The selected tab closes an open panel, or else returns to direct typing. */
  pressTab(tab: Exclude<KeyboardMode, 'direct'>): void;
  selectMode(mode: KeyboardMode): void;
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

  /** Returns false, and counts nothing, if the day's quota is used up. */
  function activateLive(): boolean {
    if (selectRemainingLiveCount(runtime) === 0) return false;
    if (!selectProLimits(runtime).isPro) {
      const now = runtime.services.clock.getNow();
      liveQuota.applyChanges(countLiveActivation(liveQuota.getState(), now));
    }
    return true;
  }

  function selectMode(mode: KeyboardMode): void {
    dictation.stopDictation();
    const previous = store.getState();
    const isLiveBlocked = mode === 'live' && !activateLive();
    const keepsBox = mode !== 'receive' && previous.mode !== 'receive';
    const messageLanguages = keepsBox ? previous.messageLanguages : null;
    store.setState({ ...CLOSED_VIEWS, mode, isLiveBlocked, messageLanguages });

    if (previous.input.fieldType === 'message' && (mode === 'direct' || mode === 'compose')) {
      settings.applyChanges({ messageFieldMode: mode });
    }
  }

  function openPanel(panel: KeyboardPanel): void {
    dictation.stopDictation();
    // Behind the limit view there is no visible box for an emoji to go to.
    if (store.getState().isLiveBlocked) selectMode('compose');
    // The candidates belong to the text being edited, so opening them does not end the editing.
    store.setState(panel.type === 'candidates' ? { panel } : { panel, isEditing: false });
  }

  function closePanel(): void {
    const isCandidatePanel = store.getState().panel?.type === 'candidates';
    store.setState(isCandidatePanel ? { panel: null } : { panel: null, isEditing: false });
  }

  return {
    selectMode,
    openPanel,
    closePanel,
    returnToDirectTyping() {
      dictation.stopDictation();
      store.setState({ ...CLOSED_VIEWS, mode: 'direct' });
    },
    pressTab(tab) {
      const { mode, panel } = store.getState();
      if (tab !== mode) selectMode(tab);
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
