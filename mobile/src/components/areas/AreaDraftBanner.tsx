import { useIsFocused, useNavigation } from '@react-navigation/native';
import { usePorts } from '../../device/PortsContext';
import { useCurrentUser, useProject } from '../../store';
import { DraftBanner } from '../DraftBanner';
import { useActiveWalk } from './useActiveWalk';
import { useAreaDraft, useAreaDraftActions } from './useAreaDraft';

/** Offers the project's half-drawn shape. Renders nothing when there is none. */
export function AreaDraftBanner() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { backgroundLocation } = usePorts();
  const userId = useCurrentUser().id;
  const projectId = useProject().id;
  const draft = useAreaDraft();
  const { removeDraft } = useAreaDraftActions();
  const activeWalk = useActiveWalk();
  const isWalkActive = activeWalk.getProjectId() === projectId;
  if (!isFocused || !draft || (draft.vertices.length === 0 && !isWalkActive)) return null;

  async function discardWalk() {
    await backgroundLocation.stopTracking();
    await activeWalk.setProjectId(null);
    await backgroundLocation.deleteFixes(userId, Infinity);
  }

  function discardDraft() {
    // A draft whose removal fails is offered again at the next launch.
    void Promise.allSettled(isWalkActive ? [discardWalk(), removeDraft()] : [removeDraft()]);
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
