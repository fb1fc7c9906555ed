import { zodResolver } from '@hookform/resolvers/zod';
import { projectInputSchema, type Project, type ProjectInput } from '@swardline/core';
import { useForm } from 'react-hook-form';
import { SelectField, TextField } from '../../components/Field';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../data/api';
import { useAction } from '../../data/useAction';
import { projectsQuery } from './projectsQuery';
import { getTimeZoneOptions } from './timeZones';

interface ProjectDialogProps {
  /** Absent for a new project. */
  project?: Project;
  customerNames: string[];
  onClose: () => void;
}

export function ProjectDialog({ project, customerNames, onClose }: ProjectDialogProps) {
  const defaultValues = {
    name: project?.name ?? '',
    customerName: project?.customerName ?? '',
    waterDistrict: project?.waterDistrict ?? '',
    timeZone: project?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  const form = useForm({ resolver: zodResolver(projectInputSchema), defaultValues });
  const { errors } = form.formState;
  const saveAction = useAction({
    run: (input: ProjectInput) =>
      project ? api.updateProject(project.id, input) : api.createProject(input),
    staleKeys: [projectsQuery.queryKey],
    successMessage: 'Project saved',
  });

  return (
    <FormDialog
      title={project ? 'Edit project' : 'New project'}
      form={form}
      submitLabel="Save project"
      onSubmit={(input) => saveAction.mutateAsync(input).then(onClose)}
      onClose={onClose}
    >
      <TextField label="Project name" error={errors.name?.message} {...form.register('name')} />
      <TextField
        label="Customer"
        hint="Choose a customer, or type the name of a new one."
        suggestions={customerNames}
        error={errors.customerName?.message}
        {...form.register('customerName')}
      />
      <TextField
        label="Water district (optional)"
        error={errors.waterDistrict?.message}
        {...form.register('waterDistrict')}
      />
      <SelectField
        label="Time zone"
        hint="Water budget months start and end in this time zone."
        options={getTimeZoneOptions(defaultValues.timeZone)}
        error={errors.timeZone?.message}
        {...form.register('timeZone')}
      />
    </FormDialog>
  );
}
