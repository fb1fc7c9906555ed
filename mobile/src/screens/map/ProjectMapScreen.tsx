import { Screen } from '../../components/Screen';

export function ProjectMapScreen() {
  return <Screen title="ProjectMap">{null}</Screen>;
}
