import type { StoreApi } from 'zustand/vanilla';

/** The part of a zustand store that `useStore` reads. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
