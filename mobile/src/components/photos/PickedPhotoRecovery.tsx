import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorMessage } from '../../store';
import { Notice } from '../Notice';
import { usePhotoPicker } from './usePhotoPicker';

/** Completes, on mount, a library selection that a kill interrupted. Renders only a failure. */
export function PickedPhotoRecovery() {
  const { recoverPickedPhotos } = usePhotoPicker();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const startRecovery = useEffectEvent(recoverPickedPhotos);

  useEffect(() => {
    startRecovery().catch((error) => setErrorMessage(getErrorMessage(error)));
  }, []);

  if (!errorMessage) return null;
  return (
    <Notice
      tone="danger"
      message={errorMessage}
      action={{ label: 'Dismiss', onPress: () => setErrorMessage(null) }}
    />
  );
}
