import { titleOf, type Installation } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { Button, Notice, Section } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { useEngineState, useWorkspace } from '@/hooks/useWorkspace';
import { useAppNavigation } from '@/navigation/routes';
import { ask } from '@/store/question.store';

/** For whoever may change the record. */
export function RecordUpkeep({ record }: { record: Installation }): ReactElement {
  const navigation = useAppNavigation();
  const { engine } = useWorkspace();
  const isAdmin = useEngineState(({ fleet }) => fleet.isAdmin);
  const task = useTask();

  async function revert(): Promise<void> {
    const message = 'Its author can then edit it, and has to submit it again.';
    if (await ask({ title: 'Revert to draft?', message, yes: 'Revert' })) await engine.records.revertToDraft(record.id);
  }

  async function remove(): Promise<void> {
    const message = `${titleOf(record)} will be deleted for the whole team, and its share links will stop working.`;
    if (!(await ask({ title: 'Delete this record?', message, yes: 'Delete', isDestructive: true }))) return;
    await engine.records.remove(record.id);
    navigation.goBack();
  }

  return (
    <Section title="Manage">
      <Button
        label="Move to another unit"
        icon="swap-horizontal"
        onPress={() => navigation.navigate('MoveRecord', { recordId: record.id })}
      />
      {isAdmin && record.submitRequested && (
        <Button label="Revert to draft" icon="arrow-undo-outline" onPress={() => task.run(revert)} />
      )}
      <Notice tone="danger" message={task.error} />
      <Button label="Delete record" kind="danger" icon="trash-outline" onPress={() => task.run(remove)} />
    </Section>
  );
}
