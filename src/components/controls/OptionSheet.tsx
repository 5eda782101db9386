import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {matchesSearch} from '../../domain/text';
import {space} from '../../utils/spacing';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';
import EmptyState from '../feedback/EmptyState';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

const MOST_WITHOUT_SEARCH = 7;

const MARKS = {
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
} as const;

export interface Option {
  value: string;
  label: string;
  caption?: string;
}

interface OptionSheetProps {
  title: string;
  options: Option[];
  chosen: string[];
  /** Stays open after a choice. */
  multiple?: boolean;
  onChoose(value: string): void;
  onClose(): void;
}

const OptionSheet = ({
  title,
  options,
  chosen,
  multiple,
  onChoose,
  onClose,
}: OptionSheetProps) => {
  const [search, setSearch] = useState('');
  const searchable = options.length > MOST_WITHOUT_SEARCH;
  const role = multiple ? 'checkbox' : 'radio';

  const choose = (value: string) => {
    onChoose(value);
    if (!multiple) {
      onClose();
    }
  };

  const renderOption = ({value, label, caption}: Option) => {
    const checked = chosen.includes(value);
    return (
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={checked}
        onPress={() => choose(value)}
        style={styles.option}>
        <View style={styles.words}>
          <Text variant="bodyStrong">{label}</Text>
          {caption ? (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          ) : null}
        </View>
        <Icon
          name={MARKS[role][checked ? 'on' : 'off']}
          tone={checked ? 'primary' : 'outline'}
        />
      </Touchable>
    );
  };

  return (
    <Sheet title={title} tall={searchable} onClose={onClose}>
      {searchable && (
        <SearchBox label="Search" value={search} onChange={setSearch} />
      )}
      <FlatList
        data={options.filter(({label, caption = ''}) =>
          matchesSearch(`${label} ${caption}`, search),
        )}
        keyExtractor={option => option.value}
        renderItem={({item}) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={
              search
                ? 'Nothing matches your search'
                : 'Nothing to choose from yet'
            }
          />
        }
      />
    </Sheet>
  );
};

export default OptionSheet;

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: {flex: 1},
});
