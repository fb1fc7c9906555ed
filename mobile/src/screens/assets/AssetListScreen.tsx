import { Screen } from '../../components/Screen';

export function AssetListScreen() {
  return <Screen title="AssetList">{null}</Screen>;
}
