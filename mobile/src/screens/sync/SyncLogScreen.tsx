import { Screen } from '../../components/Screen';

export function SyncLogScreen() {
  return <Screen title="SyncLog">{null}</Screen>;
}
