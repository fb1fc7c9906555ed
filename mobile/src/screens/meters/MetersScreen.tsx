import { Screen } from '../../components/Screen';

export function MetersScreen() {
  return <Screen title="Meters">{null}</Screen>;
}
