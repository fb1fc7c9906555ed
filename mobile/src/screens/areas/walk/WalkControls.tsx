import {
  addVertex,
  createWalkedVertex,
  getDistanceM,
  isAtVertexLimit,
  type ShapeVertex,
} from '@swardline/core';
import { AppText } from '../../../components/AppText';
import { useAreaDraft } from '../../../components/areas/useAreaDraft';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useCurrentFix } from '../../../components/map/useCurrentFix';
import { Notice } from '../../../components/Notice';
import { useSettings } from '../../../store';
import type { ShapeEditing } from '../shape/useShapeEditing';
import { describeWalk, describeWalkProblem } from './describeWalk';
import type { WalkRecorder, WalkState } from './WalkRecorder';

/** A second drop within this distance is a repeated tap. */
const MIN_DROP_SPACING_M = 0.5;

const OTHER_WALK_CONFIRMATION = {
  title: 'End the walk in your other project?',
  message:
    'The part recorded since the app closed will be lost. To keep it, open that project and resume the walk first.',
  confirmLabel: 'End it',
  isDestructive: true,
};

interface WalkControlsProps {
  shape: ShapeEditing;
  recorder: WalkRecorder;
  walk: WalkState;
}

export function WalkControls({ shape, recorder, walk }: WalkControlsProps) {
  const { unitSystem } = useSettings();
  const { fix, isFresh } = useCurrentFix();
  const requestConfirmation = useConfirm();
  const draft = useAreaDraft();
  const freshFix = isFresh ? fix : null;
  const currentVertex = freshFix && createWalkedVertex(freshFix);
  const problem = describeWalkProblem(walk, freshFix);
  const lastVertex = shape.editor.vertices.at(-1);
  const isFull = isAtVertexLimit(shape.editor);

  function dropVertex(vertex: ShapeVertex) {
    if (lastVertex && getDistanceM(lastVertex, vertex) < MIN_DROP_SPACING_M) return;
    shape.applyEdit((editor) => addVertex(editor, vertex));
  }

  async function startAutoDrop() {
    if (recorder.hasWalkInOtherProject() && !(await requestConfirmation(OTHER_WALK_CONFIRMATION)))
      return;
    // A fix's timestamp can be GPS time, which a wrong device clock does not match.
    void recorder.startRecording(freshFix ? freshFix.timestampMs - 1 : undefined);
    void recorder.recordFixes(freshFix);
  }

  return (
    <>
      {problem ? (
        <Notice tone="warning" message={problem} />
      ) : (
        <AppText role="status" aria-live="polite" variant="detail">
          {describeWalk(walk, unitSystem)}
        </AppText>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="locate-outline"
          label="Drop vertex"
          disabled={!currentVertex || isFull}
          onPress={() => currentVertex && dropVertex(currentVertex)}
        />
        {walk.isRecording ? (
          <Button
            variant="secondary"
            icon="pause-outline"
            label="Pause"
            onPress={() => recorder.pauseRecording()}
          />
        ) : (
          <Button
            variant="secondary"
            icon="play-outline"
            label={lastVertex && draft?.lastFixTimestampMs ? 'Resume' : 'Auto-drop'}
            disabled={isFull}
            onPress={startAutoDrop}
          />
        )}
      </ButtonRow>
    </>
  );
}
