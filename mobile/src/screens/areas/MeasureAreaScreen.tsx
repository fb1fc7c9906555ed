import { Screen } from '../../components/Screen';

export function MeasureAreaScreen() {
  return <Screen title="MeasureArea">{null}</Screen>;
}
