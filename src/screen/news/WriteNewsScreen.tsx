import {type StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {FormFrame, showSuccess} from '../../components';
import {newId} from '../../domain/ids';
import {newsDraftSchema} from '../../domain/news/calls';
import {useCall} from '../../hooks/data/useCall';
import {useForm} from '../../hooks/useForm';
import NewsFields from './NewsFields';

const WriteNewsScreen = ({route}: StaticScreenProps<{clubId: string}>) => {
  const {clubId} = route.params;
  const [id] = useState(newId);
  const publish = useCall('publishNews');
  const form = useForm({
    schema: newsDraftSchema,
    initialValues: {title: '', body: '', sendPush: false},
    onSubmit: async (draft, close) => {
      await publish.mutateAsync({...draft, id, clubId});
      showSuccess('News published');
      close();
    },
  });

  return (
    <FormFrame
      title="Write news"
      form={form}
      submitLabel={form.values.sendPush ? 'Publish and notify' : 'Publish'}>
      <NewsFields clubId={clubId} canPush />
    </FormFrame>
  );
};

export default WriteNewsScreen;
