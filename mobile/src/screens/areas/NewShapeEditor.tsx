import { useNavigation } from '@react-navigation/native';
import {
  formatCount,
  measureArea,
  MIN_VERTEX_COUNT,
  replaceVertices,
  type Area,
} from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAreaDraft } from '../../components/areas/useAreaDraft';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { useConfirm } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { LocationPrompt } from '../../components/location/LocationPrompt';
import { useLocationAccess } from '../../components/location/useLocationAccess';
import { ProjectMapView } from '../../components/map/ProjectMapView';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useProject } from '../../store';
import { spacing } from '../../theme';
import { ShapeNotices } from './shape/ShapeNotices';
import { ShapePanel } from './shape/ShapePanel';
import { useShapeEditing } from './shape/useShapeEditing';
import { useDraftFocus } from './useDraftFocus';
import { useDraftSession } from './useDraftSession';
import { useWalk } from './walk/useWalk';
import { WalkControls } from './walk/WalkControls';

export function NewShapeEditor() {
  const navigation = useNavigation();
  const projectId = useProject().id;
  const canWalk = useLocationAccess() === 'granted';
  const draft = useAreaDraft();
  const { shapeStore, recorder, storeChanges, errorMessage } = useDraftSession();
  const walk = useWalk(recorder);
  const isWalking = walk.isRecording || (canWalk && draft?.method === 'walk');
  const shape = useShapeEditing(shapeStore, { isOpen: true, canAddByTap: !isWalking });
  const { vertices } = shape.editor;
  const focus = useDraftFocus(shape, isWalking);
  const requestConfirmation = useConfirm();
  const { runAction } = useAsyncAction();

  function selectMethod(method: Area['method']) {
    if (method === 'tap') void recorder.pauseRecording();
    storeChanges({ method });
  }

  async function clearShape() {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this shape and start over?',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await recorder.pauseRecording();
    shape.applyEdit((editor) => replaceVertices(editor, []));
  }

  async function closeShape() {
    await recorder.pauseRecording();
    // Pausing can add vertices from fixes that were still in storage.
    const measurement = measureArea(shapeStore.getEditor().vertices);
    if (measurement.ok) navigation.navigate('AreaForm', { projectId });
  }

  return (
    <Screen
      title="Measure area"
      subtitle={formatCount(vertices.length, 'vertex', 'vertices')}
      actions={
        vertices.length > 0 && (
          <IconButton
            icon="trash-outline"
            label="Start over"
            onPress={() => runAction(clearShape)}
          />
        )
      }
    >
      <ProjectMapView
        hidesPins
        overlay={shape.overlay}
        focus={focus}
        banner={(vertices.length === 0 || draft?.method === 'walk') && <LocationPrompt />}
        onPress={(press) => !walk.isRecording && shape.handleMapPress(press)}
      />
      <ShapePanel shape={shape}>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        {/* Half of an outline often crosses its own closing edge, which is not yet a problem. */}
        {!walk.isRecording && <ShapeNotices shape={shape} />}
        {isWalking ? (
          <WalkControls shape={shape} recorder={recorder} walk={walk} />
        ) : (
          <AppText variant="detail">
            {vertices.length < MIN_VERTEX_COUNT
              ? 'Tap the map at each corner, in order.'
              : 'Tap to add a corner, or tap a vertex to move it.'}
          </AppText>
        )}
        <View style={styles.row}>
          <View role="radiogroup" aria-label="Mode" style={styles.row}>
            <Chip
              role="radio"
              label="Tap"
              icon="hand-left-outline"
              isSelected={!isWalking}
              onPress={() => selectMethod('tap')}
            />
            <Chip
              role="radio"
              label="Walk"
              icon="walk-outline"
              isSelected={isWalking}
              disabled={!canWalk}
              onPress={() => selectMethod('walk')}
            />
          </View>
          <Button
            label="Close shape"
            disabled={walk.isRecording ? vertices.length < MIN_VERTEX_COUNT : !shape.measurement.ok}
            onPress={() => runAction(closeShape)}
            style={styles.closeButton}
          />
        </View>
      </ShapePanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  closeButton: { flexGrow: 1 },
});
