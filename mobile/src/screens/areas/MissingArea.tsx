import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function MissingArea() {
  return (
    <Screen title="Area">
      <EmptyState
        icon="trash-outline"
        title="This area was deleted"
        hint="Go back to see the project's other areas."
      />
    </Screen>
  );
}
