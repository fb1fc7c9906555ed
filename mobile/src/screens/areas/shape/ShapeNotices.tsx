import {
  isAtVertexLimit,
  isShapeTooNarrow,
  replaceVertices,
  SHAPE_ERROR_MESSAGES,
  trimShape,
  VERTEX_LIMIT_MESSAGE,
} from '@swardline/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../theme';
import { NarrowStripNotice } from '../NarrowStripNotice';
import type { ShapeEditing } from './useShapeEditing';

function CrossingNotice({ shape }: { shape: ShapeEditing }) {
  const { vertices } = shape.editor;
  const trimmedVertices = useMemo(() => trimShape(vertices), [vertices]);
  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <Notice tone="danger" message={SHAPE_ERROR_MESSAGES.edges_cross} />
      </View>
      {trimmedVertices && (
        <Button
          label="Trim"
          onPress={() => shape.applyEdit((editor) => replaceVertices(editor, trimmedVertices))}
        />
      )}
    </View>
  );
}

/** Says what blocks the shape from being saved or extended, or makes its size unreliable. */
export function ShapeNotices({ shape }: { shape: ShapeEditing }) {
  const { editor, measurement } = shape;
  const errorReason = measurement.ok ? null : measurement.reason;
  const isTooNarrow = useMemo(
    () => isShapeTooNarrow(editor.vertices, measurement),
    [editor.vertices, measurement],
  );
  return (
    <>
      {errorReason === 'edges_cross' && <CrossingNotice shape={shape} />}
      {errorReason === 'no_area' && (
        <Notice tone="warning" message={SHAPE_ERROR_MESSAGES.no_area} />
      )}
      {isTooNarrow && <NarrowStripNotice />}
      {isAtVertexLimit(editor) && <Notice tone="warning" message={VERTEX_LIMIT_MESSAGE} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  notice: { flex: 1 },
});
