import {useState} from 'react';
import {Keyboard} from 'react-native';
import {Card, TextField, useFormField} from '../../components';
import {videoUrlField} from '../../domain/machines/calls';
import MachineVideo from './MachineVideo';

/** The link, and on request its video as members will get it. */
const VideoLinkField = () => {
  const {value, touch} = useFormField<string>('videoUrl');
  const [previewedUrl, setPreviewedUrl] = useState<string>();
  const url = videoUrlField.cast(value);

  const preview = () => {
    Keyboard.dismiss();
    touch();
    if (videoUrlField.isValidSync(url)) {
      setPreviewedUrl(url);
    }
  };

  return (
    <>
      <Card
        title="Video"
        action={{
          label: 'Preview',
          spokenLabel: 'Preview video',
          disabled: url === '',
          onPress: preview,
        }}>
        <TextField
          name="videoUrl"
          label="Video link (optional)"
          hint="A video file plays in the app. A YouTube or Vimeo page opens outside it."
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      {url === previewedUrl && <MachineVideo url={url} />}
    </>
  );
};

export default VideoLinkField;
