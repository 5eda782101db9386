import CorrectNewsScreen from './CorrectNewsScreen';
import ManageNewsScreen from './ManageNewsScreen';
import NewsItemScreen from './NewsItemScreen';
import WriteNewsScreen from './WriteNewsScreen';

export const newsScreens = {NewsItem: NewsItemScreen};

export const newsStaffScreens = {
  ManageNews: ManageNewsScreen,
  WriteNews: WriteNewsScreen,
  CorrectNews: CorrectNewsScreen,
};
