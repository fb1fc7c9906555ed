import { Screen } from '../../components/Screen';

export function AssetDetailScreen() {
  return <Screen title="AssetDetail">{null}</Screen>;
}
