import { Screen } from '../../components/Screen';

export function AreaListScreen() {
  return <Screen title="AreaList">{null}</Screen>;
}
