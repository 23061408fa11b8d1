import { createStore } from 'zustand/vanilla';

import type { Selection, SelectionHost } from '@/services/selectionHost/selectionHost';
import { createEmitter } from '@test/fakes/emitter';

interface NoteState extends Selection {
  isSheetOpen: boolean;
}

/** Plays a notes app whose whole text is selected. */
export class FakeSelectionHost implements SelectionHost {
  readonly store = createStore<NoteState>(() => ({
    text: '',
    isEditable: true,
    isSheetOpen: false,
  }));

  private readonly backEvents = createEmitter();
  readonly onBackPress = this.backEvents.subscribe;
  readonly pressBack = this.backEvents.emit;

  openSheet(selection: Selection): void {
    this.store.setState({ ...selection, isSheetOpen: true });
  }

  getSelection(): Selection {
    const { text, isEditable } = this.store.getState();
    return { text, isEditable };
  }

  replaceSelection(text: string): void {
    this.store.setState({ text, isSheetOpen: false });
  }

  closeSheet(): void {
    this.store.setState({ isSheetOpen: false });
  }
}
