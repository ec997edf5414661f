import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { attempt, NO_TEAM_CHOSEN, teamChoiceSchema } from '@/components/account/account-form';
import { SubmitButton, TeamFields } from '@/components/account/AccountFields';
import { AccountPage } from '@/components/account/AccountPage';
import { AppText, Button } from '@/components/ui';
import type { Credentials } from '@/services/credentials.service';
import { chooseTeam, signOut } from '@/store/session.store';

const resolver = zodResolver(z.object({ team: teamChoiceSchema }));

export function ChooseTeamScreen({ credentials }: { credentials: Credentials }): ReactElement {
  const form = useForm({ resolver, defaultValues: { team: NO_TEAM_CHOSEN } });
  const submit = form.handleSubmit(({ team }) =>
    attempt(chooseTeam(credentials, team), credentials.address, form.setError, {
      'unknown-invite-code': 'team.inviteCode',
    }),
  );

  return (
    <FormProvider {...form}>
      <AccountPage title="Choose your team">
        <AppText ink="inkSoft">
          {credentials.user.email} is not in a team. If you join a team that you were in before, your unsent work on
          this device goes to it.
        </AppText>
        <TeamFields onSubmit={() => void submit()} />
        <SubmitButton label="Continue" onPress={() => void submit()} />
        <Button label="Sign out" kind="quiet" onPress={() => void signOut()} />
      </AccountPage>
    </FormProvider>
  );
}
