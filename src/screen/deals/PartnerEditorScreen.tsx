import {type StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {Card, FormFrame, showSuccess, TextField} from '../../components';
import {partnerSchema} from '../../domain/deals/calls';
import type {Partner} from '../../domain/deals/deal';
import {newId} from '../../domain/ids';
import {useCall} from '../../hooks/data/useCall';
import {useForm} from '../../hooks/useForm';
import CategoryField from './CategoryField';

type PartnerEditorScreenProps = StaticScreenProps<{partner?: Partner}>;

const PartnerEditorScreen = ({route}: PartnerEditorScreenProps) => {
  const {partner} = route.params;
  const [id] = useState(newId);
  const {mutateAsync: savePartner} = useCall('savePartner');
  const form = useForm({
    schema: partnerSchema,
    initialValues: partner ?? {id, name: '', category: ''},
    onSubmit: async (details, close) => {
      await savePartner(details);
      showSuccess('Partner saved');
      close();
    },
  });

  return (
    <FormFrame
      title={partner ? 'Edit partner' : 'New partner'}
      form={form}
      submitLabel="Save partner">
      <Card>
        <TextField
          name="name"
          label="Name"
          hint="Shown on each of the partner's deals."
          autoCapitalize="words"
        />
        <CategoryField />
      </Card>
    </FormFrame>
  );
};

export default PartnerEditorScreen;
