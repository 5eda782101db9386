import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Club} from '../../domain/clubs/club';
import {clubOption} from '../../utils/clubOption';
import {radius, space} from '../../utils/spacing';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';
import OptionSheet from './OptionSheet';

interface ClubSelectorProps {
  club: Club;
  /** With no other club to choose, it only names the club. */
  choices: Club[];
  onChoose(clubId: string): void;
  sheetTitle?: string;
}

/** The club's name at the right of a header. */
const ClubSelector = ({
  club,
  choices,
  onChoose,
  sheetTitle = 'Choose a club',
}: ClubSelectorProps) => {
  const [open, setOpen] = useState(false);
  const name = (
    <Text
      variant="bodyStrong"
      tone="onHero"
      numberOfLines={1}
      style={styles.name}>
      {club.name}
    </Text>
  );

  if (choices.length < 2) {
    return <View style={styles.selector}>{name}</View>;
  }
  return (
    <>
      <Touchable
        aria-label={`Club: ${club.name}`}
        onDark
        onPress={() => setOpen(true)}
        style={styles.selector}>
        {name}
        <Icon name="chevron-down" tone="onHero" size={20} />
      </Touchable>
      {open && (
        <OptionSheet
          title={sheetTitle}
          options={choices.map(clubOption)}
          chosen={[club.id]}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default ClubSelector;

const styles = StyleSheet.create({
  selector: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
  name: {flexShrink: 1},
});
