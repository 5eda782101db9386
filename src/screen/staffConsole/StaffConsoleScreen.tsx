import {ScrollFrame} from '../../components';

const StaffConsoleScreen = () => (
  <ScrollFrame title="StaffConsole">{null}</ScrollFrame>
);

export default StaffConsoleScreen;
