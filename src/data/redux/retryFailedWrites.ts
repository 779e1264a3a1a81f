import type {KeyValueStorage} from 'services/types';

const WRITE_RETRY_DELAY_MS = 2000;

interface WriteObserver {
  /** Called for the first failure of `key`, and not again before `onRecovery`. */
  onFailure(key: string, error: unknown): void;
  onRecovery(key: string): void;
}

/** redux-persist drops a failed write. This repeats it until it succeeds or a newer value replaces it. */
export function retryFailedWrites(
  storage: KeyValueStorage,
  observer: WriteObserver,
): KeyValueStorage {
  const latestValues = new Map<string, string>();
  const failingKeys = new Set<string>();

  async function setItem(key: string, value: string): Promise<void> {
    latestValues.set(key, value);
    while (latestValues.get(key) === value) {
      try {
        await storage.setItem(key, value);
        if (latestValues.get(key) === value && failingKeys.delete(key)) {
          observer.onRecovery(key);
        }
        return;
      } catch (error) {
        if (latestValues.get(key) === value && !failingKeys.has(key)) {
          failingKeys.add(key);
          observer.onFailure(key, error);
        }
        await new Promise<void>(resolve => setTimeout(resolve, WRITE_RETRY_DELAY_MS));
      }
    }
  }

  return {
    getItem: key => storage.getItem(key),
    setItem,
    removeItem(key) {
      latestValues.delete(key);
      return storage.removeItem(key);
    },
  };
}
