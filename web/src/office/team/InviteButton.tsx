import { zodResolver } from '@hookform/resolvers/zod';
import { inviteRequestSchema, ROLE_LABELS, ROLES } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { IoMailOutline } from 'react-icons/io5';
import { Button } from '../../components/Button';
import { CheckboxGroup } from '../../components/CheckboxGroup';
import { SelectField, TextField } from '../../components/Field';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../data/api';
import { useAction } from '../../data/useAction';
import { projectsQuery } from '../projects/projectsQuery';
import { TEAM_QUERY_KEYS } from './teamQueries';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

interface InviteProps {
  /** The project to preselect. */
  projectId?: string;
}

function InviteDialog({ projectId, onClose }: InviteProps & { onClose: () => void }) {
  const { data: projects = [] } = useQuery(projectsQuery);
  const form = useForm({
    resolver: zodResolver(inviteRequestSchema),
    defaultValues: {
      displayName: '',
      email: '',
      role: 'field',
      projectIds: projectId ? [projectId] : [],
    },
  });
  const { errors } = form.formState;
  const inviteAction = useAction({
    run: api.inviteUser,
    staleKeys: TEAM_QUERY_KEYS,
    successMessage: 'Invite sent',
  });

  return (
    <FormDialog
      title="Invite someone"
      form={form}
      submitLabel="Send invite"
      onSubmit={(invite) => inviteAction.mutateAsync(invite).then(onClose)}
      onClose={onClose}
    >
      <TextField
        label="Name"
        error={errors.displayName?.message}
        {...form.register('displayName')}
      />
      <TextField
        label="Email"
        type="email"
        error={errors.email?.message}
        {...form.register('email')}
      />
      <SelectField
        label="Role"
        hint="Field workers use the phone app. Managers also use this office."
        options={ROLE_OPTIONS}
        {...form.register('role')}
      />
      {projects.length > 0 && (
        <Controller
          control={form.control}
          name="projectIds"
          render={({ field }) => (
            <CheckboxGroup
              label="Projects"
              options={projects.map(({ id, name, customerName }) => ({
                value: id,
                label: name,
                detail: customerName,
              }))}
              values={field.value ?? []}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </FormDialog>
  );
}

export function InviteButton({ projectId }: InviteProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Invite" icon={IoMailOutline} onClick={() => setIsOpen(true)} />
      {isOpen && <InviteDialog projectId={projectId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
