import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePositions } from '../../../test/support/simulateWalk';
import { LIMITS } from '../limits';
import {
  addVertex,
  canRedoEdit,
  canUndoEdit,
  createShapeEditor,
  deleteVertex,
  insertVertex,
  moveVertex,
  redoEdit,
  replaceVertices,
  resumeShapeEditor,
  undoEdit,
} from './shapeEditor';

const [first, second, third, target] = parsePositions('0,0 30,0 30,20 5,5');
const triangleEditor = createShapeEditor([first, second, third]);

test('addVertex appends', () => {
  expect(addVertex(triangleEditor, target).vertices).toEqual([first, second, third, target]);
});

test('insertVertex splits the given edge', () => {
  expect(insertVertex(triangleEditor, 0, target).vertices).toEqual([first, target, second, third]);
});

test('moveVertex changes only the given vertex', () => {
  expect(moveVertex(triangleEditor, 1, target).vertices).toEqual([first, target, third]);
});

test('deleteVertex removes only the given vertex', () => {
  expect(deleteVertex(triangleEditor, 1).vertices).toEqual([first, third]);
});

test('a saved shape has nothing to undo', () => {
  expect(canUndoEdit(triangleEditor)).toBe(false);
});

test('undo on a resumed shape removes its last vertex', () => {
  expect(undoEdit(resumeShapeEditor([first, second, third])).vertices).toEqual([first, second]);
});

test('an edit clears the redo history', () => {
  const undoneEditor = undoEdit(addVertex(triangleEditor, target));
  expect(canRedoEdit(deleteVertex(undoneEditor, 0))).toBe(false);
});

test('a shape at the vertex limit accepts no further vertex', () => {
  const fullEditor = createShapeEditor(Array(LIMITS.areaVertexCount).fill(first));
  expect(addVertex(fullEditor, target)).toBe(fullEditor);
  expect(insertVertex(fullEditor, 0, target)).toBe(fullEditor);
});

const editsArbitrary = fc.array(
  fc.nat(2).chain((index) =>
    fc.constantFrom(
      (editor) => addVertex(editor, target),
      (editor) => insertVertex(editor, index, second),
      (editor) => moveVertex(editor, index, third),
      (editor) => replaceVertices(editor, editor.vertices.toReversed()),
      (editor) =>
        editor.vertices.length > 3 ? deleteVertex(editor, index) : addVertex(editor, first),
    ),
  ),
);

function applyOperations(editor, operations) {
  return operations.reduce((currentEditor, operation) => operation(currentEditor), editor);
}

test('one undo for each edit restores the original shape', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const undoneEditor = applyOperations(triangleEditor, [
        ...edits,
        ...edits.map(() => undoEdit),
      ]);
      expect(undoneEditor.vertices).toEqual(triangleEditor.vertices);
    }),
  );
});

test('one redo for each undo restores the edited shape', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const editedEditor = applyOperations(triangleEditor, edits);
      const roundTrip = [...edits.map(() => undoEdit), ...edits.map(() => redoEdit)];
      expect(applyOperations(editedEditor, roundTrip).vertices).toEqual(editedEditor.vertices);
    }),
  );
});
