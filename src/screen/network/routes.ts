import ClubEditorScreen from './ClubEditorScreen';
import ClubsScreen from './ClubsScreen';
import PeopleScreen from './PeopleScreen';
import RoleScreen from './RoleScreen';

export const networkScreens = {
  Clubs: ClubsScreen,
  ClubEditor: ClubEditorScreen,
  People: PeopleScreen,
  Role: RoleScreen,
};
