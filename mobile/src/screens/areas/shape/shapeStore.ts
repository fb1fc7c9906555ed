import type { ShapeEditor } from '@swardline/core';
import type { Unsubscribe } from '../../../device/ports';

export type ShapeEdit = (editor: ShapeEditor) => ShapeEditor;
export type ShapeStore = ReturnType<typeof createShapeStore>;

/** Holds the editor outside React, because auto-drop edits it from asynchronous tasks. */
export function createShapeStore(initialEditor: ShapeEditor) {
  const listeners = new Set<() => void>();
  let editor = initialEditor;

  return {
    getEditor: () => editor,
    applyEdit(edit: ShapeEdit) {
      editor = edit(editor);
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
