import {useCallback, useState, type ReactNode} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';
import {createRequiredContext} from '../../core/requiredContext';
import {radius, space} from '../../utils/spacing';
import Button from '../basics/Button';
import Text from '../basics/Text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
}

/** Aborting the signal withdraws the question, which then counts as declined. */
type Confirm = (question: Question, signal?: AbortSignal) => Promise<boolean>;

const [ConfirmContext, useConfirm] = createRequiredContext<Confirm>('Confirm');
export {useConfirm};

interface ConfirmProviderProps {
  children: ReactNode;
}

/** The app's one dialog: `if (await confirm({...}))`. */
const ConfirmProvider = ({children}: ConfirmProviderProps) => {
  const [asked, setAsked] = useState<
    Question & {resolve(sure: boolean): void}
  >();

  const confirm = useCallback<Confirm>((question, signal) => {
    Keyboard.dismiss();
    return new Promise(resolve => {
      setAsked({...question, resolve});
      signal?.addEventListener('abort', () => {
        setAsked(open => (open?.resolve === resolve ? undefined : open));
        resolve(false);
      });
    });
  }, []);

  const answer = (sure: boolean) => {
    setAsked(undefined);
    asked?.resolve(sure);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Portal>
          <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
            <ScrollView contentContainerStyle={styles.content}>
              <Text role="heading" variant="header">
                {asked.title}
              </Text>
              <Text tone="muted" style={styles.message}>
                {asked.message}
              </Text>
              <Button
                label={asked.confirmLabel}
                look={asked.destructive ? 'destructive' : 'filled'}
                onPress={() => answer(true)}
              />
              <Button
                label={asked.cancelLabel}
                look="outlined"
                onPress={() => answer(false)}
              />
            </ScrollView>
          </Dialog>
        </Portal>
      )}
    </ConfirmContext>
  );
};

export default ConfirmProvider;

const styles = StyleSheet.create({
  dialog: {maxHeight: '90%', borderRadius: radius.card},
  content: {
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingBottom: space.xl,
  },
  message: {marginBottom: space.sm},
});
