import { createTeamSchema, joinTeamSchema } from '@fleetlog/shared';
import { ApiFailure, failedWith, messageOf } from '@fleetlog/sync';
import { z } from 'zod';
import { serverLocation } from '@/services/server-location.service';

export type AccountStep = 'signIn' | 'signUp' | 'reset';

/** What stays typed when the user moves between the account screens. */
export interface Whereabouts {
  address: string;
  email: string;
}

export interface AccountScreenProps {
  notice?: string;
  carried: Whereabouts;
  goTo: (step: AccountStep, carried: Whereabouts) => void;
}

export const teamChoiceSchema = z.discriminatedUnion('kind', [
  createTeamSchema.extend({ kind: z.literal('create') }),
  joinTeamSchema.extend({ kind: z.literal('join') }),
]);

export const NO_TEAM_CHOSEN = { kind: 'create', name: '', inviteCode: '' } as const;

/** Runs a form's call to the server, and shows a failure at the field it is about, or else above the button. */
export async function attempt<Field extends string>(
  call: Promise<unknown>,
  address: string,
  setError: (field: NoInfer<Field> | 'root', error: { message: string }) => void,
  fieldOf: Partial<Record<ApiFailure['code'], Field>>,
): Promise<void> {
  try {
    await call;
  } catch (error) {
    const mayBeBlocked = serverLocation.isEditable && failedWith(error, 'unreachable') && address.startsWith('http:');
    const advice = mayBeBlocked ? ' A phone may also refuse plain http://, so try its https:// address.' : '';
    const field = error instanceof ApiFailure ? fieldOf[error.code] : undefined;
    setError(field ?? 'root', { message: messageOf(error) + advice });
  }
}
