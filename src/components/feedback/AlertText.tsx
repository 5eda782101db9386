import Text, {type TextProps} from '../basics/Text';
import {useAnnouncement} from './useAnnouncement';

interface AlertTextProps extends TextProps {
  children: string;
}

/** A line about something wrong, which a screen reader says as it appears. */
const AlertText = (props: AlertTextProps) => {
  useAnnouncement(props.children);
  return <Text role="alert" variant="caption" tone="error" {...props} />;
};

export default AlertText;
