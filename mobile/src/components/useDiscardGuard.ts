import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './ConfirmProvider';

/**
 * Asks for confirmation before the screen is removed while `hasChanges` is true. Returns a
 * function that disables the guard, to call before navigating away after a successful save.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isDisabledRef = useRef(false);

  async function confirmRemoval(action: NavigationAction) {
    if (!isDisabledRef.current) {
      const isConfirmed = await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      // A save that completed under the dialog has already left the screen.
      if (!isConfirmed || isDisabledRef.current) return;
      onDiscard?.();
    }
    navigation.dispatch(action);
  }

  usePreventRemove(hasChanges, ({ data }) => void confirmRemoval(data.action));

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
