import { Screen } from '../../components/Screen';

export function MeterDetailScreen() {
  return <Screen title="MeterDetail">{null}</Screen>;
}
