import {StyleSheet, View} from 'react-native';
import {Card, Disc, Icon, Ordinal, Text} from '../../components';
import type {MachineDetails} from '../../domain/machines/machine';
import {space} from '../../utils/spacing';

type MachineGuideProps = Pick<MachineDetails, 'tips' | 'safety'>;

const MachineGuide = ({tips, safety}: MachineGuideProps) => (
  <>
    {tips.length > 0 && (
      <Card title="How to use it">
        {tips.map((tip, index) => (
          <View key={index} accessible style={styles.line}>
            <Ordinal index={index} />
            <Text style={styles.words}>{tip}</Text>
          </View>
        ))}
      </Card>
    )}
    {safety !== '' && (
      <Card title="Stay safe">
        <View style={styles.line}>
          <Disc>
            <Icon name="alert-outline" tone="warning" size={20} />
          </Disc>
          <Text style={styles.words}>{safety}</Text>
        </View>
      </Card>
    )}
  </>
);

export default MachineGuide;

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: space.md},
  words: {flex: 1, alignSelf: 'center'},
});
