import type {StaticScreenProps} from '@react-navigation/native';
import {PendingFrame} from '../../components';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useClassTypes} from '../../hooks/schedule/useClassTypes';
import ClassForm from './ClassForm';

const ClassEditorScreen = ({
  route,
}: StaticScreenProps<{classTypeId?: string}>) => {
  const {classTypeId} = route.params;
  const {club} = useStaffClub();
  const classes = useClassTypes(club.id);

  if (classTypeId === undefined) {
    return <ClassForm club={club} />;
  }
  const stored =
    classes.data && (classes.data.find(({id}) => id === classTypeId) ?? null);
  return stored ? (
    <ClassForm club={club} stored={stored} />
  ) : (
    <PendingFrame title="Edit class" source={{...classes, data: stored}} />
  );
};

export default ClassEditorScreen;
