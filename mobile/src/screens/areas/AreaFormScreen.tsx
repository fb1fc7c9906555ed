import { Screen } from '../../components/Screen';

export function AreaFormScreen() {
  return <Screen title="AreaForm">{null}</Screen>;
}
