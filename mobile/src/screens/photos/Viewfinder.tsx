import { formatCount } from '@swardline/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import type { PhotoTarget } from '../../components/photos/photoTarget';
import { usePhotoList } from '../../components/photos/usePhotoList';
import { Touchable } from '../../components/Touchable';
import { usePorts } from '../../device/PortsContext';
import { colors, radii, spacing } from '../../theme';
import { useCameraCapture } from './useCameraCapture';

const SHUTTER_SIZE = 76;

export function Viewfinder({ target, onDone }: { target: PhotoTarget; onDone: () => void }) {
  const { camera } = usePorts();
  const { cameraRef, isShutterBusy, isSaving, errorMessage, takePhoto } = useCameraCapture(target);
  const photoCount = usePhotoList(target.parentId).length;
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  if (status === 'failed') {
    return (
      <ErrorState
        title="The camera did not start"
        hint="Close other apps that use it, or go back and choose from your library."
        onRetry={() => setStatus('starting')}
      />
    );
  }
  return (
    <>
      <View style={styles.preview}>
        <camera.CameraView
          ref={cameraRef}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
        />
        {errorMessage ? (
          <View style={styles.error}>
            <Notice tone="danger" message={errorMessage} />
          </View>
        ) : null}
      </View>
      <View style={styles.controls}>
        <AppText
          role="status"
          aria-live="polite"
          variant="bodyStrong"
          isNumeric
          style={styles.side}
        >
          {isSaving ? 'Saving…' : formatCount(photoCount, 'photo')}
        </AppText>
        <Touchable
          aria-label="Shutter"
          disabled={status !== 'ready' || isShutterBusy}
          onPress={takePhoto}
          style={styles.shutter}
        >
          <Icon name="camera-outline" size={32} color={colors.onPrimary} />
        </Touchable>
        <View style={styles.side}>
          <Button variant="secondary" label="Done" onPress={onDone} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.viewerBackground },
  error: { padding: spacing.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  side: { flex: 1 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.outline,
    backgroundColor: colors.primary,
  },
});
