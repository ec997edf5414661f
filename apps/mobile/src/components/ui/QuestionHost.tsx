import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useQuestion, type OpenQuestion } from '@/store/question.store';
import { color, corner, gap, measure } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Panel } from './Panel';

/** Shows whatever `ask` is waiting on. The system's alert does nothing in a browser, and is small under a glove. */
export function QuestionHost({ children }: { children: ReactNode }): ReactElement {
  const open = useQuestion((state) => state.open);
  return (
    <>
      <View style={styles.app} aria-hidden={Boolean(open)}>
        {children}
      </View>
      {open && <Dialog {...open} />}
    </>
  );
}

function Dialog({ title, message, yes, no = 'Cancel', isDestructive, answer }: OpenQuestion): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.veil} contentContainerStyle={styles.middle}>
        <Panel style={styles.dialog}>
          <AppText kind="heading" role="heading">
            {title}
          </AppText>
          <AppText>{message}</AppText>
          <View style={styles.answers}>
            <Button label={yes} kind={isDestructive ? 'danger' : 'main'} onPress={() => answer(true)} />
            <Button label={no} onPress={() => answer(false)} />
          </View>
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  veil: { backgroundColor: color.veil },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: gap.wide },
  dialog: {
    width: '100%',
    maxWidth: measure.form,
    padding: gap.wide,
    borderRadius: corner.sheet,
    borderColor: color.lineStrong,
  },
  answers: { gap: gap.tight },
});
