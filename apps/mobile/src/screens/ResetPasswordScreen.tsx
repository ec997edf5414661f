import { resetRequestSchema, type ResetAnswer } from '@fleetlog/shared';
import { Api } from '@fleetlog/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { attempt, type AccountScreenProps } from '@/components/account/account-form';
import { EmailField, ServerField, SubmitButton } from '@/components/account/AccountFields';
import { AccountPage } from '@/components/account/AccountPage';
import { Button, Notice } from '@/components/ui';
import { serverAddressSchema } from '@/utils/server-address';

const resolver = zodResolver(resetRequestSchema.extend({ address: serverAddressSchema }));

const NEXT_STEP: Record<ResetAnswer['delivery'], string> = {
  email: 'If that address has an account, a reset link is on its way to it.',
  operator: 'This server cannot send mail. Ask its operator, the person who runs it, for a reset link.',
};

export function ResetPasswordScreen({ carried, goTo }: AccountScreenProps): ReactElement {
  const form = useForm({ resolver, defaultValues: carried });
  const [answer, setAnswer] = useState<ResetAnswer>();
  const submit = form.handleSubmit(({ address, email }) =>
    attempt(new Api(address).requestReset(email).then(setAnswer), address, form.setError, { invalid: 'email' }),
  );

  return (
    <FormProvider {...form}>
      <AccountPage title="Reset your password">
        <ServerField />
        <EmailField />
        <Notice tone="info" message={answer && NEXT_STEP[answer.delivery]} />
        <SubmitButton label="Send reset link" onPress={() => void submit()} />
        <Button label="Back" kind="quiet" onPress={() => goTo('signIn', form.getValues())} />
      </AccountPage>
    </FormProvider>
  );
}
