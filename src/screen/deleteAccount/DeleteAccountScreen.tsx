import {ScrollFrame} from '../../components';

const DeleteAccountScreen = () => (
  <ScrollFrame title="DeleteAccount">{null}</ScrollFrame>
);

export default DeleteAccountScreen;
