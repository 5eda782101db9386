import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ClubSelector,
  IconButton,
  InlineError,
  ListFrame,
  Row,
  Tabs,
  TextButton,
} from '../../components';
import type {ClassType} from '../../domain/schedule/classType';
import {countOf} from '../../domain/text';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useOnline} from '../../hooks/data/useOnline';
import {useClassActions} from '../../hooks/schedule/useClassActions';
import {useClassTypes} from '../../hooks/schedule/useClassTypes';

const TABS = ['On offer', 'Archived'] as const;

const EMPTY_STATES = {
  'On offer': {
    icon: 'shape-outline',
    title: 'No classes on offer',
    hint: 'Add a class, then plan its sessions.',
  },
  Archived: {
    icon: 'archive-outline',
    title: 'Nothing archived',
    hint: 'When you remove a class that has sessions, it is kept here.',
  },
} as const;

const ClassesScreen = () => {
  const {navigate} = useNavigation();
  const online = useOnline();
  const staffClub = useStaffClub();
  const classes = useClassTypes(staffClub.club.id);
  const {remove, restore, isPending, error} = useClassActions();
  const [tab, setTab] = useState<(typeof TABS)[number]>('On offer');
  const shown = classes.data?.filter(
    ({archived}) => archived === (tab === 'Archived'),
  );

  const renderAction = (classType: ClassType) =>
    classType.archived ? (
      <TextButton
        label="Restore"
        spokenLabel={`Restore ${classType.name}`}
        disabled={!online || isPending}
        onPress={() => restore(classType)}
      />
    ) : (
      <IconButton
        icon="trash-can-outline"
        tone="muted"
        label={`Remove ${classType.name}`}
        disabled={!online || isPending}
        onPress={() => remove(classType)}
      />
    );

  return (
    <ListFrame
      title="Classes"
      trailing={<ClubSelector {...staffClub} />}
      above={<Tabs labels={TABS} selected={tab} onSelect={setTab} />}
      heading={
        shown?.length ? countOf(shown.length, 'class', 'classes') : undefined
      }
      source={{...classes, data: shown}}
      empty={EMPTY_STATES[tab]}
      renderItem={classType => (
        <Row
          leading={
            <View style={[styles.dot, {backgroundColor: classType.color}]} />
          }
          title={classType.name}
          caption={`${classType.durationMin} min`}
          action={renderAction(classType)}
          onPress={() => navigate('ClassEditor', {classTypeId: classType.id})}
        />
      )}
      footer={
        <>
          <InlineError error={error} />
          <Button
            label="New class"
            icon="plus"
            disabled={!online}
            onPress={() => navigate('ClassEditor', {})}
          />
        </>
      }
    />
  );
};

export default ClassesScreen;

const styles = StyleSheet.create({
  dot: {width: 16, height: 16, borderRadius: 8},
});
