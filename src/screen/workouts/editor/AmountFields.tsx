import {Input, SideBySide} from '../../../components';
import {AMOUNTS, type Amount} from '../amounts';
import type {FieldInput} from './useExerciseFields';

interface AmountFieldsProps {
  /** Tells a screen reader which exercise the fields belong to. */
  place: string;
  inputProps(amount: Amount): FieldInput;
}

const AmountFields = ({place, inputProps}: AmountFieldsProps) => {
  const renderField = (amount: Amount) => (
    <Input
      {...AMOUNTS[amount]}
      {...inputProps(amount)}
      aria-label={`${AMOUNTS[amount].label}, ${place}`}
      selectTextOnFocus
    />
  );

  return (
    <>
      <SideBySide>
        {renderField('sets')}
        {renderField('reps')}
        {renderField('loadKg')}
      </SideBySide>
      <SideBySide>
        {renderField('durationSec')}
        {renderField('restSec')}
      </SideBySide>
    </>
  );
};

export default AmountFields;
