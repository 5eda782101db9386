import {ScrollFrame} from '../../components';

const CoachConsoleScreen = () => (
  <ScrollFrame title="CoachConsole">{null}</ScrollFrame>
);

export default CoachConsoleScreen;
