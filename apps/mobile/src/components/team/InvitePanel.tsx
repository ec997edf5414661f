import type { Team } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Notice, Panel } from '@/components/ui';
import { useTeamChange } from '@/hooks/useTeamChange';
import { useFleet } from '@/hooks/useWorkspace';

const RENEW = {
  title: 'Make a new invite code?',
  message: 'The current code will stop working. Members stay in the team.',
  yes: 'New invite code',
};

export function InvitePanel({ team }: { team: Team }): ReactElement {
  const { isAdmin } = useFleet();
  const { propose, error } = useTeamChange();
  return (
    <Panel glows>
      <AppText kind="title" role="heading">
        {team.name}
      </AppText>
      <View>
        <AppText kind="small" ink="inkSoft">
          Invite code
        </AppText>
        <AppText kind="hero" ink="accentLight" selectable style={styles.code}>
          {team.inviteCode}
        </AppText>
      </View>
      <Notice tone="danger" message={error} />
      {isAdmin && (
        <Button
          label={RENEW.yes}
          icon="refresh"
          onPress={() => propose(RENEW, (api, teamId) => api.renewInviteCode(teamId))}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 6 } });
