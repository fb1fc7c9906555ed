import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../device/ports';

function skipSubscription(): Unsubscribe {
  return () => {};
}

/** Like useSyncExternalStore, but causes no render while another screen covers this one. */
export function useFocusedSubscription<Value>(
  subscribe: (listener: () => void) => Unsubscribe,
  getValue: () => Value,
): Value {
  return useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, getValue);
}
