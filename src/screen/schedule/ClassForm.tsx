import {useState} from 'react';
import {Card, FormFrame, showSuccess, TextField} from '../../components';
import type {Club} from '../../domain/clubs/club';
import {newId} from '../../domain/ids';
import {classDetailsSchema} from '../../domain/schedule/calls';
import {CLASS_COLORS, type ClassType} from '../../domain/schedule/classType';
import {useCall} from '../../hooks/data/useCall';
import {useForm} from '../../hooks/useForm';
import ColorField from './ColorField';

const BLANK_CLASS = {
  name: '',
  description: '',
  durationMin: 45,
  color: CLASS_COLORS.Blue,
};

interface ClassFormProps {
  club: Club;
  /** Absent for a new class. */
  stored?: ClassType;
}

const ClassForm = ({club, stored}: ClassFormProps) => {
  const saving = useCall('saveClassType');
  const [id] = useState(() => stored?.id ?? newId());
  const {name, description, durationMin, color} = stored ?? BLANK_CLASS;
  const form = useForm({
    schema: classDetailsSchema,
    initialValues: {name, description, color, durationMin: String(durationMin)},
    onSubmit: async (details, close) => {
      await saving.mutateAsync({...details, id, clubId: club.id});
      showSuccess('Class saved');
      close();
    },
  });

  return (
    <FormFrame
      title={stored ? 'Edit class' : 'New class'}
      form={form}
      submitLabel="Save class">
      <Card title={`At ${club.name}`}>
        <TextField name="name" label="Name" autoCapitalize="words" />
        <TextField
          name="durationMin"
          label="Duration (min)"
          hint={stored && 'Sessions already planned keep their duration.'}
          inputMode="numeric"
        />
        <ColorField />
        <TextField
          name="description"
          label="Description (optional)"
          hint="Members read this before they book."
          multiline
        />
      </Card>
    </FormFrame>
  );
};

export default ClassForm;
