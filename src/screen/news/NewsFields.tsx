import {Card, SwitchField, Text, TextField} from '../../components';
import {useClub} from '../../hooks/clubs/useClubs';

interface NewsFieldsProps {
  clubId: string;
  canPush: boolean;
}

const NewsFields = ({clubId, canPush}: NewsFieldsProps) => {
  const {name} = useClub(clubId);
  return (
    <>
      <Card>
        <TextField name="title" label="Title" />
        <TextField name="body" label="Text" multiline />
      </Card>
      <Card>
        {canPush ? (
          <SwitchField
            name="sendPush"
            label="Send a notification"
            caption={`Goes once to each member and follower of ${name} who has news notifications on.`}
          />
        ) : (
          <Text variant="caption" tone="muted">
            A correction shows in the feed at once. Members are not notified a
            second time.
          </Text>
        )}
      </Card>
    </>
  );
};

export default NewsFields;
