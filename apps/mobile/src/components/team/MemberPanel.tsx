import type { Member } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { AppText, Button, Fill, Notice, Panel, Row, Tag } from '@/components/ui';
import { useTeamChange } from '@/hooks/useTeamChange';
import { useFleet } from '@/hooks/useWorkspace';
import type { Question } from '@/store/question.store';

function rightsQuestion({ displayName, isAdmin }: Member): Question {
  const rights = 'manage the team, delete units and edit any record';
  return isAdmin
    ? {
        title: 'End their admin rights?',
        message: `${displayName} will no longer be able to ${rights}.`,
        yes: 'End admin rights',
      }
    : { title: 'Make them an admin?', message: `${displayName} will be able to ${rights}.`, yes: 'Make admin' };
}

export function MemberPanel({ member }: { member: Member }): ReactElement {
  const fleet = useFleet();
  const { propose, error } = useTeamChange();
  const isSelf = member.id === fleet.userId;
  const rights = rightsQuestion(member);
  const removal: Question = {
    title: 'Remove this member?',
    message: `${member.displayName} will be signed out, and the invite code will change. Their records stay.`,
    yes: 'Remove',
    isDestructive: true,
  };

  return (
    <Panel role="group" aria-label={member.displayName}>
      <Row>
        <Fill>
          <AppText kind="subheading">{member.displayName}</AppText>
          <AppText kind="small" ink="inkSoft">
            {member.email}
          </AppText>
        </Fill>
        {isSelf && <Tag label="You" />}
        {member.isAdmin && <Tag label="Admin" tone="accent" />}
      </Row>
      <Notice tone="danger" message={error} />
      {fleet.isAdmin && !isSelf && (
        <Row wraps>
          <Button
            label={rights.yes}
            grows
            onPress={() => propose(rights, (api, teamId) => api.setAdmin(teamId, member.id, !member.isAdmin))}
          />
          <Button
            label={removal.yes}
            kind="danger"
            grows
            onPress={() => propose(removal, (api, teamId) => api.removeMember(teamId, member.id))}
          />
        </Row>
      )}
    </Panel>
  );
}
