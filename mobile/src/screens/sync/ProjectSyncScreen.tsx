import { Screen } from '../../components/Screen';

export function ProjectSyncScreen() {
  return <Screen title="ProjectSync">{null}</Screen>;
}
