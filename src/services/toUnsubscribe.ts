import type { Unsubscribe } from './subscription';

/** Converts the subscription objects of Expo and React Native to one function that ends them. */
export function toUnsubscribe(...subscriptions: { remove(): void }[]): Unsubscribe {
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
