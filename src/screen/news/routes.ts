import ManageNewsScreen from './ManageNewsScreen';
import NewsItemScreen from './NewsItemScreen';

export const newsScreens = {NewsItem: NewsItemScreen};

export const newsStaffScreens = {ManageNews: ManageNewsScreen};
