import {FieldArray} from 'formik';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {Button, Card, OptionSheet, Text, useFormField} from '../../components';
import {MAX_SCORES} from '../../domain/assessments/calls';
import ScoreFields from './ScoreFields';

/** The usual tests and their units, which save typing between two exercises. */
const UNITS: Record<string, string> = {
  'Push-ups': 'reps',
  Plank: 's',
  'Grip strength': 'kg',
  'Sit and reach': 'cm',
  'VO2 max': 'ml/kg/min',
};

const TESTS = [
  ...Object.keys(UNITS).map(name => ({value: name, label: name})),
  {value: '', label: 'Another test'},
];

const ScoresCard = () => {
  const {value: scores} = useFormField<unknown[]>('scores');
  const [adding, setAdding] = useState(false);

  return (
    <FieldArray name="scores">
      {({push, remove}) => (
        <Card title="Test scores">
          {scores.map((_, index) => (
            <ScoreFields
              key={index}
              index={index}
              onRemove={() => remove(index)}
            />
          ))}
          {scores.length < MAX_SCORES ? (
            <Button
              label="Add a score"
              icon="plus"
              look="outlined"
              onPress={() => {
                Keyboard.dismiss();
                setAdding(true);
              }}
            />
          ) : (
            <Text variant="caption" tone="muted" centered>
              A result holds at most {MAX_SCORES} scores.
            </Text>
          )}
          {adding && (
            <OptionSheet
              title="Which test?"
              options={TESTS}
              chosen={[]}
              onChoose={name =>
                push({name, value: '', unit: UNITS[name] ?? ''})
              }
              onClose={() => setAdding(false)}
            />
          )}
        </Card>
      )}
    </FieldArray>
  );
};

export default ScoresCard;
