import { useNavigation } from '@react-navigation/native';
import {
  canUndoEdit,
  createAreaGeometry,
  createShapeEditor,
  getShapeVertices,
  MIN_VERTEX_COUNT,
  SHAPE_ERROR_MESSAGES,
  type Area,
} from '@swardline/core';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProjectMapView } from '../../components/map/ProjectMapView';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useRecordActions } from '../../store';
import { ShapeNotices } from './shape/ShapeNotices';
import { ShapePanel } from './shape/ShapePanel';
import { createShapeStore } from './shape/shapeStore';
import { useShapeEditing } from './shape/useShapeEditing';

/** `area` is the version that the user opened, which a sync must not replace during the edit. */
export function SavedShapeEditor({ area }: { area: Area }) {
  const navigation = useNavigation();
  const { saveRecord } = useRecordActions();
  const showToast = useToast();
  const { runAction, isBusy, errorMessage } = useAsyncAction();
  const [shapeStore] = useState(() => createShapeStore(createShapeEditor(getShapeVertices(area))));
  const [focus] = useState({ key: area.id, positions: area.vertices });
  const shape = useShapeEditing(shapeStore, { isOpen: false, canAddByTap: true });
  const { editor, measurement } = shape;
  const disableDiscardGuard = useDiscardGuard(canUndoEdit(editor));

  async function saveShape() {
    if (!measurement.ok) return;
    await saveRecord(
      'area',
      { ...area, ...createAreaGeometry(editor.vertices, measurement) },
      area,
    );
    showToast(`Saved ${area.name}`);
    disableDiscardGuard();
    navigation.goBack();
  }

  return (
    <Screen title="Edit shape" subtitle={area.name}>
      <ProjectMapView
        hidesPins
        overlay={shape.overlay}
        focus={focus}
        hiddenRecordId={area.id}
        onPress={shape.handleMapPress}
      />
      <ShapePanel shape={shape}>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <ShapeNotices shape={shape} />
        <AppText variant="detail">
          {editor.vertices.length < MIN_VERTEX_COUNT
            ? SHAPE_ERROR_MESSAGES.too_few_vertices
            : 'Tap to add a corner, or tap a vertex to move it.'}
        </AppText>
        <Button
          label="Save shape"
          disabled={!measurement.ok}
          isBusy={isBusy}
          onPress={() => runAction(saveShape)}
        />
      </ShapePanel>
    </Screen>
  );
}
