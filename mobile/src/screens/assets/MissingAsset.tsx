import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function MissingAsset() {
  return (
    <Screen title="Asset">
      <EmptyState
        icon="trash-outline"
        title="This asset was deleted"
        hint="Go back to choose another."
      />
    </Screen>
  );
}
