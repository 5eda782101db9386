import type {StaticScreenProps} from '@react-navigation/native';
import {ScrollFrame} from '../../components';

const SessionEditorScreen = (
  _props: StaticScreenProps<{sessionId: string}>,
) => <ScrollFrame title="SessionEditor">{null}</ScrollFrame>;

export default SessionEditorScreen;
