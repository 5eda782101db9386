import {Platform} from 'react-native';
import {Divider} from 'react-native-paper';
import {IconButton, SideBySide, TextField} from '../../components';

/** A score can be below zero, and iOS's number pads have no minus sign. */
const SIGNED_KEYPAD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface ScoreFieldsProps {
  index: number;
  onRemove(): void;
}

const ScoreFields = ({index, onRemove}: ScoreFieldsProps) => {
  const score = `scores[${index}]`;
  const number = index + 1;
  return (
    <>
      <TextField
        name={`${score}.name`}
        label={`Test ${number}`}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Remove test ${number}`}
            tone="muted"
            onPress={onRemove}
          />
        }
      />
      <SideBySide>
        <TextField
          name={`${score}.value`}
          label="Value"
          aria-label={`Value of test ${number}`}
          keyboardType={SIGNED_KEYPAD}
        />
        <TextField
          name={`${score}.unit`}
          label="Unit"
          aria-label={`Unit of test ${number}`}
          placeholder="Optional"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </SideBySide>
      <Divider bold />
    </>
  );
};

export default ScoreFields;
