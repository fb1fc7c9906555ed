import { Screen } from '../../components/Screen';

export function AssetFormScreen() {
  return <Screen title="AssetForm">{null}</Screen>;
}
