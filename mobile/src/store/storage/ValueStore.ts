import type { z } from 'zod';
import type { StoragePort, Unsubscribe } from '../../device/ports';
import { CoalescingWriter } from './CoalescingWriter';

/** Names a value that stays on the phone, such as a form draft. `Value` must survive JSON. */
export interface LocalValueDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

/** The values under one key prefix. They are kept out of Redux because drafts change per keystroke. */
export class ValueStore {
  private readonly unvalidatedValues = new Map<string, unknown>();
  private readonly values = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();
  private readonly writer: CoalescingWriter;
  private isLoaded = false;

  constructor(
    private readonly storage: StoragePort,
    private readonly keyPrefix: string,
  ) {
    this.writer = new CoalescingWriter(storage);
  }

  async loadValues(allKeys: readonly string[]): Promise<void> {
    if (this.isLoaded) return;
    const keys = allKeys.filter((key) => key.startsWith(this.keyPrefix));
    for (const [key, text] of keys.length > 0 ? await this.storage.multiGet(keys) : []) {
      this.unvalidatedValues.set(key.slice(this.keyPrefix.length), JSON.parse(text ?? 'null'));
    }
    this.isLoaded = true;
  }

  /** Reads one value without loading the others. */
  async loadValue<Value>(definition: LocalValueDefinition<Value>): Promise<Value | null> {
    if (!this.isLoaded && !this.values.has(definition.key)) {
      const text = await this.storage.getItem(this.keyPrefix + definition.key);
      this.unvalidatedValues.set(definition.key, JSON.parse(text ?? 'null'));
    }
    return this.getValue(definition);
  }

  /** Returns null when the value is absent or does not match `schema`. */
  getValue<Value>({ key, schema }: LocalValueDefinition<Value>): Value | null {
    if (!this.values.has(key) && this.unvalidatedValues.has(key)) {
      this.values.set(key, schema.safeParse(this.unvalidatedValues.get(key)).data);
      this.unvalidatedValues.delete(key);
    }
    // `values` holds only results of `schema` and arguments of setValue.
    return (this.values.get(key) ?? null) as Value | null;
  }

  /** Changes the value in memory at once. Resolves once it is stored. Null removes it. */
  setValue<Value>({ key }: LocalValueDefinition<Value>, value: Value | null): Promise<void> {
    this.values.set(key, value);
    const write = this.writer.writeValue(this.keyPrefix + key, value);
    this.listeners.forEach((listener) => listener());
    return write;
  }

  flushValues(): Promise<void> {
    return this.writer.flushValues();
  }

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
