import {ScrollFrame} from '../../components';

const NewsScreen = () => <ScrollFrame title="News">{null}</ScrollFrame>;

export default NewsScreen;
