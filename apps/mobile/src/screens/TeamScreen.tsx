import type { ReactElement } from 'react';
import { SyncTag } from '@/components/sync/SyncTag';
import { InvitePanel } from '@/components/team/InvitePanel';
import { MemberPanel } from '@/components/team/MemberPanel';
import { SyncPanel } from '@/components/team/SyncPanel';
import { UnsentWorkList } from '@/components/team/UnsentWorkList';
import { Button, Notice, Screen, Section } from '@/components/ui';
import { useTask } from '@/hooks/useTask';
import { useFleet, useWorkspace } from '@/hooks/useWorkspace';
import { ask } from '@/store/question.store';
import { signOut } from '@/store/session.store';
import { counted } from '@/utils/wording';

export function TeamScreen(): ReactElement {
  const { engine } = useWorkspace();
  const fleet = useFleet();
  const task = useTask();

  async function leave(): Promise<void> {
    const waiting = engine.state.status.pending + engine.state.unsent.length;
    const message = `Not sent yet: ${counted(waiting, 'item')}. Your work stays on this device, and is sent when you sign in here again.`;
    if (waiting === 0 || (await ask({ title: 'Sign out with unsent work?', message, yes: 'Sign out' })))
      await signOut();
  }

  return (
    <Screen title="Team" actions={<SyncTag />}>
      <UnsentWorkList />
      {fleet.team && <InvitePanel team={fleet.team} />}
      <SyncPanel />
      <Section title="Members">
        {fleet.members().map((member) => (
          <MemberPanel key={member.id} member={member} />
        ))}
      </Section>
      <Notice tone="danger" message={task.error} />
      <Button label="Sign out" icon="log-out-outline" onPress={() => task.run(leave)} />
    </Screen>
  );
}
