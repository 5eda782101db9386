import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {
  Button,
  Card,
  InlineError,
  Input,
  QrScanner,
  ScrollFrame,
} from '../../components';
import {machineCode, readMachineCode} from '../../domain/machines/machineCode';
import {Refusal} from '../../domain/refusal';
import {useHomeClub} from '../../hooks/clubs/useClubs';

const NOT_A_LABEL = new Refusal(
  'not-found',
  'Machine not found. That QR code is not a Spotwell machine label.',
);

type Entry = 'scanned' | 'typed';

const ScanScreen = () => {
  const navigation = useNavigation();
  const example = machineCode(useHomeClub().shortCode, 12);
  const [typed, setTyped] = useState('');
  const [missed, setMissed] = useState<Entry | null>(null);

  const open = (text: string, entry: Entry) => {
    const machineId = readMachineCode(text);
    setMissed(machineId ? null : entry);
    if (machineId) {
      Keyboard.dismiss();
      navigation.navigate('Machine', {machineId});
    }
  };
  const openTyped = () => open(typed, 'typed');
  const typingError =
    typed.trim() === ''
      ? 'Enter the code from the machine’s label.'
      : `Machine not found. Codes look like ${example}.`;

  return (
    <ScrollFrame
      title="Scan machine"
      offlineNote="Your home club’s machines still open."
      footer={<Button label="Open machine" onPress={openTyped} />}>
      <QrScanner onCode={text => open(text, 'scanned')} />
      {missed === 'scanned' && <InlineError error={NOT_A_LABEL} />}
      <Card title="Or type the code">
        <Input
          label="Machine code"
          hint="It is printed under the QR code."
          placeholder={example}
          value={typed}
          error={missed === 'typed' ? typingError : undefined}
          onChangeText={text => {
            setTyped(text);
            setMissed(null);
          }}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={openTyped}
        />
      </Card>
    </ScrollFrame>
  );
};

export default ScanScreen;
