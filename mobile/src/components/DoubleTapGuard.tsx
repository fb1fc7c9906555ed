import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Ignores touches just after its screen gains focus. Consecutive screens have their main buttons
 * at the same position, so a double tap on Drop would otherwise also press Save.
 */
export function DoubleTapGuard({ style, ...viewProps }: ViewProps) {
  const [isBlocked, setIsBlocked] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setIsBlocked(true);
      };
    }, []),
  );

  // A collapsable view would reparent its native children whenever `pointerEvents` changes.
  return <View {...viewProps} collapsable={false} style={[style, isBlocked && styles.blocked]} />;
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});
