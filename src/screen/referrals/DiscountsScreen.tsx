import {ScrollFrame} from '../../components';

const DiscountsScreen = () => (
  <ScrollFrame title="Discounts">{null}</ScrollFrame>
);

export default DiscountsScreen;
