/** Stands in for an Expo native module: the given `functions`, plus events that a test emits. */
export function createNativeModuleStub(functions) {
  const subscriptions = new Set();
  return {
    ...functions,
    addListener(eventName, listener) {
      const subscription = {
        eventName,
        listener,
        remove: () => subscriptions.delete(subscription),
      };
      subscriptions.add(subscription);
      return subscription;
    },
    emit(eventName, payload) {
      [...subscriptions]
        .filter((subscription) => subscription.eventName === eventName)
        .forEach(({ listener }) => listener(payload));
    },
  };
}
