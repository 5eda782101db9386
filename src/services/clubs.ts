import {CLUB_DIRECTORY_ID, type ClubDirectory} from '../domain/clubs/club';
import type {Backend} from './firebase/backend';
import {docOf} from './firebase/documents';
import {watchDoc, type Live} from './firebase/live';

export function liveClubDirectory({db}: Backend): Live<ClubDirectory | null> {
  return {
    key: ['clubs'],
    watch: watchDoc(docOf(db, 'directory', CLUB_DIRECTORY_ID)),
    save: 'always',
  };
}
