import { LIMITS } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Button, FormField, Notice } from '@/components/ui';
import { serverLocation } from '@/services/server-location.service';
import type { TeamChoice } from '@/store/session.store';
import type { Whereabouts } from './account-form';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function ServerField(): ReactElement | null {
  const { control } = useFormContext<Whereabouts>();
  if (!serverLocation.isEditable) return null;
  return (
    <FormField
      control={control}
      name="address"
      label="Server address"
      icon="server-outline"
      inputMode="url"
      {...VERBATIM}
    />
  );
}

export function EmailField(): ReactElement {
  const { control } = useFormContext<Whereabouts>();
  return (
    <FormField
      control={control}
      name="email"
      label="E-mail"
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      {...VERBATIM}
    />
  );
}

export function PasswordField({ isNew, onSubmit }: { isNew?: boolean; onSubmit?: () => void }): ReactElement {
  const { control } = useFormContext<{ password: string }>();
  return (
    <FormField
      control={control}
      name="password"
      label="Password"
      icon="lock-closed-outline"
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${LIMITS.passwordMin} characters.` : undefined}
      onSubmitEditing={onSubmit}
      {...VERBATIM}
    />
  );
}

export function TeamFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { control, setValue } = useFormContext<{ team: TeamChoice }>();
  const shared = { control, onSubmitEditing: onSubmit };
  return useWatch({ control, name: 'team.kind' }) === 'create' ? (
    <>
      <FormField
        key="name"
        {...shared}
        name="team.name"
        label="Team name"
        icon="people-outline"
        hint="You become its admin."
      />
      <Button label="Join a team" icon="key-outline" onPress={() => setValue('team.kind', 'join')} />
    </>
  ) : (
    <>
      <FormField
        key="code"
        {...shared}
        name="team.inviteCode"
        label="Invite code"
        icon="key-outline"
        hint="Any member finds it on their Team tab."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button label="Create a team" icon="people-outline" onPress={() => setValue('team.kind', 'create')} />
    </>
  );
}

export function SubmitButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { errors, isSubmitting } = useFormState();
  return (
    <>
      <Notice tone="danger" message={errors.root?.message} />
      <Button label={label} kind="main" isBusy={isSubmitting} onPress={onPress} />
    </>
  );
}
