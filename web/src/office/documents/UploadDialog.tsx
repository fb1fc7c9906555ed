import { zodResolver } from '@hookform/resolvers/zod';
import { documentFieldsSchema, LIMITS } from '@swardline/core';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { SelectField, TextField } from '../../components/Field';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../data/api';
import { useAction } from '../../data/useAction';
import { useProject } from '../projects/ProjectLayout';
import { getDocumentsQuery } from './documentsQuery';

const uploadFormSchema = documentFieldsSchema.extend({
  file: z
    .file('Choose a file')
    .min(1, 'This file is empty')
    .max(LIMITS.documentBytes, `Choose a file of ${LIMITS.documentBytes / 1024 ** 2} MB or less`),
});

function getDefaultTitle(file: File | undefined): string {
  return file?.name.replace(/(.)\.[^.]+$/, '$1') ?? '';
}

export function UploadDialog({ onClose }: { onClose: () => void }) {
  const project = useProject();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const form = useForm({
    resolver: zodResolver(uploadFormSchema),
    defaultValues: { file: undefined, title: '', scope: 'project' },
  });
  const { errors } = form.formState;
  const { field: fileField } = useController({ control: form.control, name: 'file' });
  const uploadAction = useAction({
    run({ file, ...fields }: z.infer<typeof uploadFormSchema>) {
      setUploadedFraction(0);
      return api.uploadDocument(project.id, fields, file, setUploadedFraction);
    },
    staleKeys: [getDocumentsQuery(project.id).queryKey],
    successMessage: 'Document uploaded',
  });

  function selectFile(file: File | undefined) {
    const hasDefaultTitle = form.getValues('title') === getDefaultTitle(fileField.value);
    fileField.onChange(file);
    if (hasDefaultTitle) form.setValue('title', getDefaultTitle(file), { shouldValidate: true });
  }

  return (
    <FormDialog
      title="Upload document"
      form={form}
      submitLabel="Upload"
      onSubmit={(values) => uploadAction.mutateAsync(values).then(onClose)}
      onClose={onClose}
    >
      <TextField
        label="File"
        type="file"
        error={errors.file?.message}
        onChange={(event) => selectFile(event.target.files?.[0])}
      />
      <TextField label="Title" error={errors.title?.message} {...form.register('title')} />
      <SelectField
        label="Share with"
        options={[
          { value: 'project', label: 'This project only' },
          { value: 'customer', label: `All projects of ${project.customerName}` },
        ]}
        {...form.register('scope')}
      />
      {uploadAction.isPending && <progress aria-label="Upload progress" value={uploadedFraction} />}
    </FormDialog>
  );
}
