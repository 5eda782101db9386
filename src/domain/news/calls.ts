import {object, type InferType} from 'yup';
import {flagField, idField, lineField, textField} from '../fields';
import {MAX_NEWS_LENGTH, MAX_NEWS_TITLE_LENGTH} from './newsItem';

export const newsDraftSchema = object({
  title: lineField(MAX_NEWS_TITLE_LENGTH).required('Enter a title.'),
  body: textField(MAX_NEWS_LENGTH).required('Write the news.'),
  sendPush: flagField,
});

export const newsChoiceSchema = object({id: idField()});
export const correctionSchema = newsDraftSchema.shape({id: idField()});
export const publicationSchema = correctionSchema.shape({clubId: idField()});

export interface NewsCalls {
  publishNews(input: InferType<typeof publicationSchema>): void;
  correctNews(input: InferType<typeof correctionSchema>): void;
  removeNews(input: InferType<typeof newsChoiceSchema>): void;
}
