import { useIsFocused, useNavigation } from '@react-navigation/native';
import { usePorts } from '../../device/PortsContext';
import { useProject } from '../../store';
import { DraftBanner } from '../DraftBanner';
import { useActiveWalk } from './useActiveWalk';
import { useAreaDraft, useAreaDraftActions } from './useAreaDraft';

/** Offers the project's half-drawn shape. Renders nothing when there is none. */
export function AreaDraftBanner() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { backgroundLocation } = usePorts();
  const projectId = useProject().id;
  const draft = useAreaDraft();
  const { removeDraft } = useAreaDraftActions();
  const activeWalk = useActiveWalk();
  const isWalkActive = activeWalk.getProjectId() === projectId;
  if (!isFocused || !draft || (draft.vertices.length === 0 && !isWalkActive)) return null;

  // If a step fails, the draft is offered again or tracking is stopped at the next launch.
  function discardDraft() {
    const walkSteps = isWalkActive
      ? [activeWalk.setProjectId(null), backgroundLocation.stopTracking()]
      : [];
    void Promise.allSettled([...walkSteps, removeDraft()]);
  }

  return (
    <DraftBanner
      message={isWalkActive ? 'Unfinished walk' : 'Unfinished area'}
      name="this area"
      onResume={() => navigation.navigate('MeasureArea', { projectId })}
      onDiscard={discardDraft}
    />
  );
}
