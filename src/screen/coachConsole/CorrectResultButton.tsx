import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components';
import type {AssessmentSlot} from '../../domain/assessments/assessment';
import {useResult} from '../../hooks/assessments/useResults';

interface CorrectResultButtonProps {
  slot: AssessmentSlot;
}

const CorrectResultButton = ({slot}: CorrectResultButtonProps) => {
  const {navigate} = useNavigation();
  const result = useResult(slot.id).data ?? null;
  return (
    <Button
      label="Correct result"
      look="outlined"
      disabled={!result}
      onPress={() => navigate('ResultEditor', {slot, result})}
    />
  );
};

export default CorrectResultButton;
