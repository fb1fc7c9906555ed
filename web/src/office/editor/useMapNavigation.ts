import { useNavigate, type NavigateOptions } from 'react-router';
import type { Selection } from '../../map/FeaturePicker';
import { useProject } from '../projects/ProjectLayout';

/** Takes the place of a record's id in the URL of the form that creates it. */
export const NEW_RECORD_ID = 'new';

export function useMapNavigation() {
  const navigate = useNavigate();
  const mapPath = `/projects/${useProject().id}/map`;
  return {
    showTables: () => navigate(mapPath),
    showRecord: ({ kind, id }: Selection, options?: NavigateOptions) =>
      navigate(`${mapPath}/${kind}s/${id}`, options),
    editRecord: ({ kind, id }: Selection) => navigate(`${mapPath}/${kind}s/${id}/edit`),
    addRecord: (kind: Selection['kind']) => navigate(`${mapPath}/${kind}s/${NEW_RECORD_ID}`),
  };
}
