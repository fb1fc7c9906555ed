import { Screen } from '../../components/Screen';

export function MeterFormScreen() {
  return <Screen title="MeterForm">{null}</Screen>;
}
