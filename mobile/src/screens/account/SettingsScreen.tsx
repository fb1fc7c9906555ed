import { formatCount, ROLE_LABELS } from '@swardline/core';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { useConfirm } from '../../components/ConfirmProvider';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { ScreenScrollView } from '../../components/ScreenContent';
import { TabScreen } from '../../components/TabScreen';
import { useAsyncAction } from '../../components/useAsyncAction';
import {
  useAuth,
  useCurrentUser,
  useSettings,
  useUnsyncedCount,
  useUpdateSettings,
} from '../../store';
import { colors } from '../../theme';
import { BackgroundGpsCard } from './BackgroundGpsCard';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
] as const;

const UNIT_HINTS = {
  imperial: 'Inches, feet, acres and gallons',
  metric: 'Centimetres, metres, hectares and m³',
};

export function SettingsScreen() {
  const user = useCurrentUser();
  const { signOut } = useAuth();
  const { unitSystem } = useSettings();
  const updateSettings = useUpdateSettings();
  const unsyncedCount = useUnsyncedCount();
  const requestConfirmation = useConfirm();
  const { runAction, errorMessage } = useAsyncAction();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title:
        unsyncedCount > 0
          ? `Sign out with ${formatCount(unsyncedCount, 'unsynced change')}?`
          : 'Sign out?',
      message:
        unsyncedCount > 0
          ? 'Your work stays on this phone, but the office will not get it until you sign in here again.'
          : 'You will need a connection to sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) await runAction(signOut);
  }

  return (
    <TabScreen
      title="Settings"
      footer={errorMessage && <Notice tone="danger" message={errorMessage} />}
    >
      <ScreenScrollView>
        <ListCard
          icon="person-outline"
          iconColor={colors.secondary}
          title={user.displayName}
          lines={[user.email, ROLE_LABELS[user.role]]}
        />
        <Card>
          <ChoiceField
            label="Units"
            hint={UNIT_HINTS[unitSystem]}
            options={UNIT_OPTIONS}
            value={unitSystem}
            onChange={(value) => runAction(() => updateSettings({ unitSystem: value }))}
          />
        </Card>
        <BackgroundGpsCard />
        <Button
          variant="secondary"
          icon="log-out-outline"
          label="Sign out"
          onPress={confirmSignOut}
        />
      </ScreenScrollView>
    </TabScreen>
  );
}
