/** The subscriber list of a fake service. */
export function createListenerSet<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    addListener(listener: (...args: Args) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notifyListeners(...args: Args) {
      for (const listener of [...listeners]) listener(...args);
    },
    hasListeners: () => listeners.size > 0,
  };
}
