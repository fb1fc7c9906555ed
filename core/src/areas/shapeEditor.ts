import type { LatLng } from '../entities';
import { LIMITS } from '../limits';
import { formatNumber } from '../units';

export const VERTEX_LIMIT_MESSAGE = `A shape can have at most ${formatNumber(LIMITS.areaVertexCount)} vertices. Save this one and measure the rest as another area.`;

export interface ShapeVertex extends LatLng {
  /** The GPS accuracy of a walked vertex. Absent on a tapped vertex. */
  accuracyM?: number;
}

/** The arguments of an `Array.prototype.splice` call on the vertices. */
interface Splice {
  index: number;
  deleteCount: number;
  inserted: readonly ShapeVertex[];
}

/** Immutable. An operation that changes nothing returns the same object. */
export interface ShapeEditor {
  vertices: readonly ShapeVertex[];
  undoStack: readonly Splice[];
  redoStack: readonly Splice[];
}

export function createShapeEditor(vertices: readonly ShapeVertex[] = []): ShapeEditor {
  return { vertices, undoStack: [], redoStack: [] };
}

/** Creates an editor for a partly drawn shape, in which undo removes `vertices` from the end. */
export function resumeShapeEditor(vertices: readonly ShapeVertex[]): ShapeEditor {
  const undoStack = vertices.map((_vertex, index) => ({ index, deleteCount: 1, inserted: [] }));
  return { vertices, undoStack, redoStack: [] };
}

function applySplice(vertices: readonly ShapeVertex[], { index, deleteCount, inserted }: Splice) {
  const result = vertices.slice();
  const deleted = result.splice(index, deleteCount, ...inserted);
  return { vertices: result, inverse: { index, deleteCount: inserted.length, inserted: deleted } };
}

function applyEdit(editor: ShapeEditor, splice: Splice): ShapeEditor {
  const { vertices, inverse } = applySplice(editor.vertices, splice);
  if (vertices.length > LIMITS.areaVertexCount) return editor;
  return { vertices, undoStack: editor.undoStack.concat(inverse), redoStack: [] };
}

/** While this is true, `addVertex` and `insertVertex` change nothing. */
export function isAtVertexLimit(editor: ShapeEditor): boolean {
  return editor.vertices.length >= LIMITS.areaVertexCount;
}

export function addVertex(editor: ShapeEditor, vertex: ShapeVertex): ShapeEditor {
  return applyEdit(editor, { index: editor.vertices.length, deleteCount: 0, inserted: [vertex] });
}

/** Splits edge `edgeIndex`. The new vertex has the index `edgeIndex + 1`. */
export function insertVertex(
  editor: ShapeEditor,
  edgeIndex: number,
  position: LatLng,
): ShapeEditor {
  return applyEdit(editor, { index: edgeIndex + 1, deleteCount: 0, inserted: [position] });
}

export function moveVertex(editor: ShapeEditor, index: number, position: LatLng): ShapeEditor {
  return applyEdit(editor, { index, deleteCount: 1, inserted: [position] });
}

export function deleteVertex(editor: ShapeEditor, index: number): ShapeEditor {
  return applyEdit(editor, { index, deleteCount: 1, inserted: [] });
}

/** Replaces the whole shape as one undo step. */
export function replaceVertices(
  editor: ShapeEditor,
  vertices: readonly ShapeVertex[],
): ShapeEditor {
  return applyEdit(editor, { index: 0, deleteCount: editor.vertices.length, inserted: vertices });
}

export function canUndoEdit(editor: ShapeEditor): boolean {
  return editor.undoStack.length > 0;
}

export function canRedoEdit(editor: ShapeEditor): boolean {
  return editor.redoStack.length > 0;
}

export function undoEdit(editor: ShapeEditor): ShapeEditor {
  const splice = editor.undoStack.at(-1);
  if (!splice) return editor;
  const { vertices, inverse } = applySplice(editor.vertices, splice);
  return {
    vertices,
    undoStack: editor.undoStack.slice(0, -1),
    redoStack: editor.redoStack.concat(inverse),
  };
}

export function redoEdit(editor: ShapeEditor): ShapeEditor {
  const splice = editor.redoStack.at(-1);
  if (!splice) return editor;
  const { vertices, inverse } = applySplice(editor.vertices, splice);
  return {
    vertices,
    undoStack: editor.undoStack.concat(inverse),
    redoStack: editor.redoStack.slice(0, -1),
  };
}
