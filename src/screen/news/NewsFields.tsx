import {Card, SwitchField, TextField} from '../../components';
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
        <TextField
          name="body"
          label="Text"
          hint={
            canPush
              ? undefined
              : `Members of ${name} are not notified a second time.`
          }
          multiline
        />
      </Card>
      {canPush && (
        <Card>
          <SwitchField
            name="sendPush"
            label="Send a notification"
            caption={`Goes once to each member and follower of ${name} who has news notifications on.`}
          />
        </Card>
      )}
    </>
  );
};

export default NewsFields;
