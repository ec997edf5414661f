import { signInSchema } from '@fleetlog/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { attempt, type AccountScreenProps } from '@/components/account/account-form';
import { EmailField, PasswordField, ServerField, SubmitButton } from '@/components/account/AccountFields';
import { AccountPage } from '@/components/account/AccountPage';
import { Button, Notice } from '@/components/ui';
import { signIn } from '@/store/session.store';
import { serverAddressSchema } from '@/utils/server-address';

const resolver = zodResolver(signInSchema.extend({ address: serverAddressSchema }));

export function SignInScreen({ notice, carried, goTo }: AccountScreenProps): ReactElement {
  const form = useForm({ resolver, defaultValues: { ...carried, password: '' } });
  const submit = form.handleSubmit(({ address, ...account }) =>
    attempt(signIn(address, account), address, form.setError, { 'wrong-credentials': 'password' }),
  );

  return (
    <FormProvider {...form}>
      <AccountPage title="Welcome back">
        <Notice tone="caution" message={notice} />
        <ServerField />
        <EmailField />
        <PasswordField onSubmit={() => void submit()} />
        <SubmitButton label="Sign in" onPress={() => void submit()} />
        <Button label="Create account" onPress={() => goTo('signUp', form.getValues())} />
        <Button label="Forgot password" kind="quiet" onPress={() => goTo('reset', form.getValues())} />
      </AccountPage>
    </FormProvider>
  );
}
