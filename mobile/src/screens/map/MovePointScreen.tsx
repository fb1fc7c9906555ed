import { Screen } from '../../components/Screen';

export function MovePointScreen() {
  return <Screen title="MovePoint">{null}</Screen>;
}
