import type {ReactNode} from 'react';
import {Card, FormFrame, SelectField, TextField} from '../../components';
import {machineDetailsSchema} from '../../domain/machines/calls';
import {MACHINE_LIMITS} from '../../domain/machines/catalogue';
import {
  MACHINE_CATEGORIES,
  type MachineDetails,
} from '../../domain/machines/machine';
import {useForm} from '../../hooks/useForm';
import {CATEGORY_NAMES} from '../../utils/machineWording';
import VideoLinkField from './VideoLinkField';

const CATEGORY_OPTIONS = MACHINE_CATEGORIES.map(value => ({
  value,
  label: CATEGORY_NAMES[value],
}));

interface MachineFormProps {
  title: string;
  submitLabel: string;
  initial: MachineDetails;
  onSave(details: MachineDetails): Promise<void>;
  /** Cards before and after the fields. */
  above?: ReactNode;
  below?: ReactNode;
}

const MachineForm = ({
  initial,
  onSave,
  above,
  below,
  ...labels
}: MachineFormProps) => {
  const form = useForm({
    schema: machineDetailsSchema,
    initialValues: {...initial, tips: initial.tips.join('\n')},
    onSubmit: async (details, close) => {
      await onSave(details);
      close();
    },
  });

  return (
    <FormFrame {...labels} form={form}>
      {above}
      <Card>
        <TextField name="name" label="Name" placeholder="Such as Leg press" />
        <SelectField
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
      </Card>
      <VideoLinkField />
      <Card title="How to use it">
        <TextField
          name="tips"
          label="Steps (optional)"
          hint={`One step on each line, ${MACHINE_LIMITS.tips} at most.`}
          multiline
        />
        <TextField name="safety" label="Safety notes (optional)" multiline />
      </Card>
      {below}
    </FormFrame>
  );
};

export default MachineForm;
