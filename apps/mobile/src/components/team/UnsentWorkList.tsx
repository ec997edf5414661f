import type { UnsentWork } from '@fleetlog/sync';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, Notice, Panel, Row, Section } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { useEngineState, useWorkspace } from '@/hooks/useWorkspace';
import { useAppNavigation } from '@/navigation/routes';
import { ask } from '@/store/question.store';
import { counted } from '@/utils/wording';

const SHOWN_AT_A_TIME = 10;

export function UnsentWorkList(): ReactElement | null {
  const navigation = useAppNavigation();
  const { engine } = useWorkspace();
  const unsent = useEngineState((state) => state.unsent);
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const task = useTask();
  if (unsent.length === 0) return null;

  const sendAgain = (works: UnsentWork[]): void => task.run(() => engine.unsent.sendAgain(works.map(({ id }) => id)));

  async function discard({ id, heading }: UnsentWork): Promise<void> {
    const message = `${heading} is only on this device. Discarding it cannot be undone.`;
    if (await ask({ title: 'Discard this work?', message, yes: 'Discard', isDestructive: true }))
      await engine.unsent.discard(id);
  }

  return (
    <Section title="Unsent work">
      <Notice tone="danger" message={task.error} />
      {unsent.length > 1 && <Button label={`Send all ${unsent.length} again`} onPress={() => sendAgain(unsent)} />}
      {unsent.slice(0, shown).map((work) => (
        <Panel key={work.id}>
          <View>
            <AppText kind="subheading">{work.heading}</AppText>
            {work.text !== '' && (
              <AppText ink="inkSoft" numberOfLines={4} selectable>
                {work.text}
              </AppText>
            )}
            {work.mediaCount > 0 && <AppText ink="inkSoft">{counted(work.mediaCount, 'media item')}</AppText>}
          </View>
          <Notice tone="caution" message={work.reason} />
          <Row wraps>
            {work.maySaveToUnit && (
              <Button
                label="Save to another unit"
                grows
                onPress={() => navigation.navigate('SaveUnsent', { workId: work.id })}
              />
            )}
            <Button label="Send again" grows onPress={() => sendAgain([work])} />
            <Button label="Discard" kind="danger" grows onPress={() => task.run(() => discard(work))} />
          </Row>
        </Panel>
      ))}
      {unsent.length > shown && (
        <Button label="Show more" kind="quiet" onPress={() => setShown(shown + SHOWN_AT_A_TIME)} />
      )}
    </Section>
  );
}
