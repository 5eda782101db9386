import {type StaticScreenProps} from '@react-navigation/native';
import {
  Button,
  Card,
  FormFrame,
  InlineError,
  showSuccess,
  useConfirm,
} from '../../components';
import {newsDraftSchema} from '../../domain/news/calls';
import {canStillPush, type NewsItem} from '../../domain/news/newsItem';
import {useCall} from '../../hooks/data/useCall';
import {useOnline} from '../../hooks/data/useOnline';
import {useForm} from '../../hooks/useForm';
import NewsFields from './NewsFields';

const CorrectNewsScreen = ({route}: StaticScreenProps<{item: NewsItem}>) => {
  const {item} = route.params;
  const confirm = useConfirm();
  const online = useOnline();
  const correct = useCall('correctNews');
  const remove = useCall('removeNews');

  const form = useForm({
    schema: newsDraftSchema,
    initialValues: {
      title: item.title,
      body: item.body,
      sendPush: item.pushRequest === 'failed',
    },
    onSubmit: async (draft, close) => {
      await correct.mutateAsync({...draft, id: item.id});
      showSuccess('News saved');
      close();
    },
  });

  const askToRemove = async () => {
    const sure = await confirm({
      title: 'Remove this news?',
      message:
        'It leaves the feed for good. Notifications that have gone out cannot be taken back.',
      confirmLabel: 'Yes, remove',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) {
      remove.mutate(
        {id: item.id},
        {
          onSuccess: () => {
            showSuccess('News removed');
            form.close();
          },
        },
      );
    }
  };

  return (
    <FormFrame
      title="Edit news"
      form={form}
      submitLabel={form.values.sendPush ? 'Save and notify' : 'Save news'}>
      <NewsFields clubId={item.clubId} canPush={canStillPush(item)} />
      <Card>
        <InlineError error={remove.error} />
        <Button
          label="Remove news"
          look="destructive"
          pending={remove.isPending}
          disabled={!online}
          onPress={askToRemove}
        />
      </Card>
    </FormFrame>
  );
};

export default CorrectNewsScreen;
