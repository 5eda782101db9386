import {ScrollView, StyleSheet} from 'react-native';
import {Button, ChipGroup, Sheet} from '../../components';
import {
  choiceCount,
  NO_FILTER,
  TIMES_OF_DAY,
  type TimetableFilter,
} from '../../domain/booking/timetableFilter';
import {useSeenSessions} from '../../hooks/booking/useTimetable';
import {space} from '../../utils/spacing';

function distinct(names: string[]): string[] {
  return [...new Set(names)].sort((a, b) => a.localeCompare(b));
}

interface FilterSheetProps {
  clubId: string;
  filter: TimetableFilter;
  onChange(filter: TimetableFilter): void;
  onClose(): void;
}

const FilterSheet = ({clubId, filter, onChange, onClose}: FilterSheetProps) => {
  const sessions = useSeenSessions().filter(
    session => session.clubId === clubId,
  );
  const classNames = distinct([
    ...filter.classes,
    ...sessions.map(session => session.className),
  ]);
  const coachNames = distinct([
    ...filter.coaches,
    ...sessions.flatMap(session => session.coachName ?? []),
  ]);

  const group = (label: string, key: keyof TimetableFilter, names: string[]) =>
    names.length > 0 && (
      <ChipGroup
        label={label}
        options={names.map(name => ({value: name, label: name}))}
        chosen={filter[key]}
        onChange={chosen => onChange({...filter, [key]: chosen})}
      />
    );

  return (
    <Sheet title="Filter classes" tall onClose={onClose}>
      <ScrollView contentContainerStyle={styles.groups}>
        {group('Time of day', 'times', TIMES_OF_DAY)}
        {group('Class', 'classes', classNames)}
        {group('Coach', 'coaches', coachNames)}
        {choiceCount(filter) > 0 && (
          <Button
            label="Clear filters"
            look="outlined"
            onPress={() => onChange(NO_FILTER)}
          />
        )}
      </ScrollView>
    </Sheet>
  );
};

export default FilterSheet;

const styles = StyleSheet.create({
  groups: {gap: space.lg, paddingBottom: space.lg},
});
