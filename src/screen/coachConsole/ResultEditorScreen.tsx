import {type StaticScreenProps} from '@react-navigation/native';
import {
  Card,
  FormFrame,
  showSuccess,
  SideBySide,
  TextField,
} from '../../components';
import type {
  AssessmentResult,
  AssessmentSlot,
} from '../../domain/assessments/assessment';
import {resultEntrySchema} from '../../domain/assessments/calls';
import {useCall} from '../../hooks/data/useCall';
import {useForm} from '../../hooks/useForm';
import ScoresCard from './ScoresCard';
import {whoBooked} from './slotWording';

function asTyped(result: AssessmentResult | null) {
  const scores = result?.scores ?? [];
  return {
    weightKg: String(result?.weightKg ?? ''),
    bodyFatPct: String(result?.bodyFatPct ?? ''),
    restingHr: String(result?.restingHr ?? ''),
    scores: scores.map(score => ({...score, value: String(score.value)})),
    coachNotes: result?.coachNotes ?? '',
  };
}

/** Copies rather than ids, so that no live update resets what is being typed. */
type ResultEditorScreenProps = StaticScreenProps<{
  slot: AssessmentSlot;
  result: AssessmentResult | null;
}>;

const ResultEditorScreen = ({route}: ResultEditorScreenProps) => {
  const {slot, result} = route.params;
  const saving = useCall('saveAssessmentResult');
  const form = useForm({
    schema: resultEntrySchema,
    initialValues: {slotId: slot.id, ...asTyped(result)},
    onSubmit: async (entry, close) => {
      await saving.mutateAsync(entry);
      showSuccess(result ? 'Result corrected' : 'Result saved');
      close();
    },
  });

  return (
    <FormFrame
      title={result ? 'Correct result' : 'Enter result'}
      form={form}
      submitLabel="Save result">
      <Card title={whoBooked(slot)}>
        <SideBySide>
          <TextField name="weightKg" label="Weight (kg)" inputMode="decimal" />
          <TextField
            name="bodyFatPct"
            label="Body fat (%)"
            placeholder="Optional"
            inputMode="decimal"
          />
        </SideBySide>
        <TextField
          name="restingHr"
          label="Resting heart rate (bpm)"
          placeholder="Optional"
          inputMode="numeric"
        />
      </Card>
      <ScoresCard />
      <Card>
        <TextField
          name="coachNotes"
          label="Notes"
          placeholder="Optional"
          hint="The member and your club's coaches can read these."
          multiline
        />
      </Card>
    </FormFrame>
  );
};

export default ResultEditorScreen;
