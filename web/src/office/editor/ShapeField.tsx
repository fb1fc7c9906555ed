import {
  addVertex,
  canRedoEdit,
  canUndoEdit,
  deleteVertex,
  isAtVertexLimit,
  MIN_VERTEX_COUNT,
  redoEdit,
  replaceVertices,
  SHAPE_ERROR_MESSAGES,
  undoEdit,
  VERTEX_LIMIT_MESSAGE,
  type AreaMeasurement,
  type ShapeEditor,
} from '@swardline/core';
import { distance } from 'ol/coordinate';
import { useState } from 'react';
import { IoArrowRedoOutline, IoArrowUndoOutline, IoTrashOutline } from 'react-icons/io5';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { AreaFigures } from '../../inventory/AreaFigures';
import { convertToCoordinate, convertToPosition } from '../../map/coordinates';
import { useMap } from '../../map/MapProvider';
import { useMapClick } from '../../map/useMapClick';
import { HIT_TOLERANCE_PX, ShapeLayer } from './ShapeLayer';

const DRAWING_HINT = 'Click around the edge of the area on the map. Drag a vertex to move it.';
const EDITING_HINT =
  'Drag a vertex to move it, or an edge to add one. Click a vertex to select it.';

interface ShapeFieldProps {
  shape: ShapeEditor;
  measurement: AreaMeasurement;
  colorHex: string;
  /** Whether a click on the open map appends a vertex. */
  isDrawing: boolean;
  /** Too few vertices is an error only after an attempt to save. */
  isSubmitted: boolean;
  onChange: (shape: ShapeEditor) => void;
}

export function ShapeField({
  shape,
  measurement,
  colorHex,
  isDrawing,
  isSubmitted,
  onChange,
}: ShapeFieldProps) {
  const map = useMap();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const canAppend = isDrawing || shape.vertices.length < MIN_VERTEX_COUNT;

  function changeShape(nextShape: ShapeEditor) {
    setSelectedIndex(null);
    onChange(nextShape);
  }

  useMapClick((coordinate) => {
    const tolerance = HIT_TOLERANCE_PX * (map.getView().getResolution() ?? 0);
    const distances = shape.vertices.map((vertex) =>
      distance(convertToCoordinate(vertex), coordinate),
    );
    const minDistance = Math.min(...distances);
    if (minDistance <= tolerance) setSelectedIndex(distances.indexOf(minDistance));
    else if (canAppend) changeShape(addVertex(shape, convertToPosition(coordinate)));
  });

  return (
    <>
      <ShapeLayer
        vertices={shape.vertices}
        measurement={measurement}
        colorHex={colorHex}
        selectedIndex={selectedIndex}
        onDragEnd={(vertices) => changeShape(replaceVertices(shape, vertices))}
      />
      <Notice tone="info" message={canAppend ? DRAWING_HINT : EDITING_HINT} />
      <Row>
        <Button
          variant="secondary"
          label="Undo"
          icon={IoArrowUndoOutline}
          disabled={!canUndoEdit(shape)}
          onClick={() => changeShape(undoEdit(shape))}
        />
        <Button
          variant="secondary"
          label="Redo"
          icon={IoArrowRedoOutline}
          disabled={!canRedoEdit(shape)}
          onClick={() => changeShape(redoEdit(shape))}
        />
        {selectedIndex !== null && (
          <Button
            variant="danger"
            label="Delete vertex"
            icon={IoTrashOutline}
            onClick={() => changeShape(deleteVertex(shape, selectedIndex))}
          />
        )}
      </Row>
      {measurement.ok && <AreaFigures size={measurement} />}
      {!measurement.ok && (isSubmitted || measurement.reason !== 'too_few_vertices') && (
        <Notice tone="danger" message={SHAPE_ERROR_MESSAGES[measurement.reason]} />
      )}
      {isAtVertexLimit(shape) && <Notice tone="warning" message={VERTEX_LIMIT_MESSAGE} />}
    </>
  );
}
