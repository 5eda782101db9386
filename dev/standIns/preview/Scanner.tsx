import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import type {ScannerProps} from '../../../src/services/device/types';

const Scanner = ({active, torch, onCode, style}: ScannerProps) => {
  const [text, setText] = useState('');

  const scan = () => {
    if (active && text) {
      onCode(text);
      setText('');
    }
  };

  return (
    <View style={[styles.viewfinder, torch && styles.lit, style]}>
      <TextInput
        accessibilityLabel="Simulated QR code"
        placeholder="Simulated QR code"
        placeholderTextColor="#A7B4C4"
        autoCapitalize="none"
        value={text}
        onChangeText={setText}
        onSubmitEditing={scan}
        style={styles.input}
      />
    </View>
  );
};

export default Scanner;

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#0D131B',
  },
  lit: {backgroundColor: '#3A4656'},
  input: {
    width: 150,
    padding: 8,
    borderRadius: 16,
    backgroundColor: '#232F3E',
    color: '#EDF2F7',
    fontFamily: 'Poppins-Regular',
    fontSize: 12,
    textAlign: 'center',
  },
});
