import { signUpSchema } from '@fleetlog/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { attempt, NO_TEAM_CHOSEN, teamChoiceSchema, type AccountScreenProps } from '@/components/account/account-form';
import { EmailField, PasswordField, ServerField, SubmitButton, TeamFields } from '@/components/account/AccountFields';
import { AccountPage } from '@/components/account/AccountPage';
import { Button, FormField } from '@/components/ui';
import { signUp } from '@/store/session.store';
import { serverAddressSchema } from '@/utils/server-address';

const resolver = zodResolver(signUpSchema.extend({ address: serverAddressSchema, team: teamChoiceSchema }));

export function SignUpScreen({ carried, goTo }: AccountScreenProps): ReactElement {
  const form = useForm({
    resolver,
    defaultValues: { ...carried, displayName: '', password: '', team: NO_TEAM_CHOSEN },
  });
  const submit = form.handleSubmit(({ address, team, ...account }) =>
    attempt(signUp(address, account, team), address, form.setError, {
      'email-taken': 'email',
      'unknown-invite-code': 'team.inviteCode',
    }),
  );

  return (
    <FormProvider {...form}>
      <AccountPage title="Your new account">
        <ServerField />
        <FormField
          control={form.control}
          name="displayName"
          label="Your name"
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField />
        <PasswordField isNew />
        <TeamFields onSubmit={() => void submit()} />
        <SubmitButton label="Sign up" onPress={() => void submit()} />
        <Button label="Back" kind="quiet" onPress={() => goTo('signIn', form.getValues())} />
      </AccountPage>
    </FormProvider>
  );
}
