import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Text, Touchable} from '../../components';
import {useDevice} from '../../core/dependencies';
import type {ClockTime} from '../../domain/time';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';

interface TimeButtonProps {
  /** For a screen reader and the picker's title. */
  label: string;
  time: ClockTime;
  onPick(time: ClockTime): void;
}

/** A time picker small enough for a week to fit on one screen. */
const TimeButton = ({label, time, onPick}: TimeButtonProps) => {
  const palette = usePalette();
  const {DateTimeDialog} = useDevice();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={time}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[styles.button, {borderColor: palette.outline}]}>
        <Text centered>{time}</Text>
      </Touchable>
      {open && (
        <DateTimeDialog
          mode="time"
          title={label}
          value={time}
          onPick={picked => {
            setOpen(false);
            onPick(picked);
          }}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default TimeButton;

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 76,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
});
