import {initializeApp} from 'firebase-admin/app';
import {
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import {onSchedule} from 'firebase-functions/scheduler';
import * as functionsV1 from 'firebase-functions/v1';
import type {User} from '../../src/domain/account/user';
import {cleanUpDeletedAccount} from './account/deleteAccount';
import {spreadProfile} from './account/spreadProfile';
import {createApi} from './api';
import {createContext} from './core/context';
import {RUNTIME} from './core/runtime';
import {pushNews} from './news/pushNews';
import {sweep} from './sweep/sweep';

const context = createContext(initializeApp());

export const api = createApi(context);

export const profileChanged = onDocumentUpdated(
  {...RUNTIME, document: 'users/{userId}', retry: true},
  ({data}) =>
    data &&
    spreadProfile(
      context,
      data.before.data() as User,
      data.after.data() as User,
    ),
);

// Only the first generation of functions has this trigger.
export const accountDeleted = functionsV1
  .region(RUNTIME.region)
  .runWith({failurePolicy: true, timeoutSeconds: RUNTIME.timeoutSeconds})
  .auth.user()
  .onDelete(({uid}) => cleanUpDeletedAccount(context, uid));

export const newsItemWritten = onDocumentWritten(
  {...RUNTIME, document: 'newsItems/{newsItemId}', retry: true},
  ({params}) => pushNews(context, params.newsItemId),
);

export const sweepNoShows = onSchedule(
  {...RUNTIME, schedule: 'every 5 minutes'},
  () => sweep(context),
);
