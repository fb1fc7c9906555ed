import { ROLE_LABELS, type FirmUser } from '@swardline/core';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../components/DataTable';
import { StatusPill } from '../../components/StatusPill';
import { sortRows } from '../../data/rows';
import { UserIdentity } from './UserIdentity';

const STATUS_PILLS = {
  active: { label: 'Active', tone: 'success' },
  invited: { label: 'Invited', tone: 'warning' },
  deactivated: { label: 'Deactivated', tone: 'neutral' },
} as const;

const COLUMNS: Column<FirmUser>[] = [
  { header: 'Name', width: '35%', renderCell: (user) => <UserIdentity user={user} /> },
  { header: 'Role', width: '17%', renderCell: (user) => ROLE_LABELS[user.role] },
  {
    header: 'Status',
    width: '17%',
    renderCell: (user) => <StatusPill {...STATUS_PILLS[user.status]} />,
  },
];

interface UserTableProps {
  label: string;
  users: FirmUser[];
  renderActions: (user: FirmUser) => ReactNode;
}

export function UserTable({ label, users, renderActions }: UserTableProps) {
  return (
    <DataTable
      label={label}
      columns={COLUMNS}
      rows={sortRows(users, (user) => user.displayName)}
      getRowKey={(user) => user.id}
      renderActions={renderActions}
    />
  );
}
