import type {StaticScreenProps} from '@react-navigation/native';
import {ScrollFrame} from '../../components';

const NewsItemScreen = (_props: StaticScreenProps<{newsItemId: string}>) => (
  <ScrollFrame title="NewsItem">{null}</ScrollFrame>
);

export default NewsItemScreen;
