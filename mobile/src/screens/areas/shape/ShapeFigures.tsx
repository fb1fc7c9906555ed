import {
  canRedoEdit,
  canUndoEdit,
  formatArea,
  formatAreaUncertainty,
  formatLandArea,
  getMeanAccuracyM,
  getOutlineLengthM,
  redoEdit,
  undoEdit,
  type AreaMeasurement,
  type ShapeVertex,
  type UnitSystem,
} from '@swardline/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useSettings } from '../../../store';
import { colors, spacing } from '../../../theme';
import { formatPerimeter } from '../formatAreaSize';
import type { ShapeEditing } from './useShapeEditing';

function formatFigures(
  vertices: readonly ShapeVertex[],
  measurement: AreaMeasurement,
  unitSystem: UnitSystem,
) {
  const perimeterM = measurement.ok ? measurement.perimeterM : getOutlineLengthM(vertices);
  const perimeterText = `Perimeter ${formatPerimeter(perimeterM, unitSystem)}`;
  if (!measurement.ok) return { areaText: 'No area yet', detailText: perimeterText };
  return {
    areaText: formatArea(measurement.areaM2, unitSystem),
    uncertaintyText: formatAreaUncertainty(
      { perimeterM, accuracyM: getMeanAccuracyM(vertices) },
      unitSystem,
    ),
    detailText: `${formatLandArea(measurement.areaM2, unitSystem)} · ${perimeterText}`,
  };
}

/** The live area and perimeter, beside Undo and Redo. */
export function ShapeFigures({ shape }: { shape: ShapeEditing }) {
  const { unitSystem } = useSettings();
  const { editor, measurement, applyEdit } = shape;
  const { areaText, uncertaintyText, detailText } = useMemo(
    () => formatFigures(editor.vertices, measurement, unitSystem),
    [editor.vertices, measurement, unitSystem],
  );

  return (
    <View style={styles.row}>
      <View accessible style={styles.figures}>
        <View style={styles.areaRow}>
          <AppText
            variant="heading"
            color={measurement.ok ? colors.primaryDark : colors.textMuted}
            isNumeric
          >
            {areaText}
          </AppText>
          {uncertaintyText ? <AppText variant="detail">{uncertaintyText}</AppText> : null}
        </View>
        <AppText variant="detail" isNumeric>
          {detailText}
        </AppText>
      </View>
      <IconButton
        variant="tinted"
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!canUndoEdit(editor)}
        onPress={() => applyEdit(undoEdit)}
      />
      <IconButton
        variant="tinted"
        icon="arrow-redo-outline"
        label="Redo"
        disabled={!canRedoEdit(editor)}
        onPress={() => applyEdit(redoEdit)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1 },
  areaRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
