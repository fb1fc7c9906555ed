import type { ComponentProps } from 'react';
import { useCurrentUser } from '../store';
import { Avatar } from './Avatar';
import { Screen } from './Screen';

export function TabScreen(props: Omit<ComponentProps<typeof Screen>, 'isRoot' | 'actions'>) {
  const { displayName } = useCurrentUser();
  return <Screen {...props} isRoot actions={<Avatar displayName={displayName} />} />;
}
