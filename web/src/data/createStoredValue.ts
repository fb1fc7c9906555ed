import type { z } from 'zod';

/** A localStorage value for `useSyncExternalStore` that also follows changes made in other tabs. */
export function createStoredValue<Value>(key: string, schema: z.ZodType<Value>) {
  let cachedText: string | null = null;
  let cachedValue: Value | null = null;

  return {
    get(): Value | null {
      const text = localStorage.getItem(key);
      if (text !== cachedText) {
        cachedText = text;
        cachedValue = schema.safeParse(JSON.parse(text ?? 'null')).data ?? null;
      }
      return cachedValue;
    },

    set(value: Value | null): void {
      localStorage.setItem(key, JSON.stringify(value));
      // The browser sends this event only to the other tabs.
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },

    subscribe(listener: () => void): () => void {
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
  };
}
