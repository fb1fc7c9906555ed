import { ProjectPage } from '../projects/ProjectPage';

export function MetersPage() {
  return <ProjectPage title="Meters">{null}</ProjectPage>;
}
