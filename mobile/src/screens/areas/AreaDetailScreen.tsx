import { Screen } from '../../components/Screen';

export function AreaDetailScreen() {
  return <Screen title="AreaDetail">{null}</Screen>;
}
