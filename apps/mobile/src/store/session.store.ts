import type { SessionAnswer, SignIn, SignUp, TeamAnswer } from '@fleetlog/shared';
import { Api, failedWith, messageOf } from '@fleetlog/sync';
import { create } from 'zustand';
import { claimStore } from '@/services/store-lock.service';
import { forgetCredentials, loadCredentials, saveCredentials, type Credentials } from '@/services/credentials.service';
import { openWorkspace, type Workspace } from '@/services/workspace.service';
import { withdrawQuestion } from './question.store';

export type Session =
  | { stage: 'starting' }
  | { stage: 'open-elsewhere' }
  | { stage: 'broken'; reason: string }
  | { stage: 'signed-out'; notice?: string }
  | { stage: 'teamless'; credentials: Credentials }
  | { stage: 'working'; credentials: Credentials; workspace: Workspace };

export type TeamChoice = { kind: 'create'; name: string } | { kind: 'join'; inviteCode: string };

export const useSession = create<Session>(() => ({ stage: 'starting' }));

const SESSION_ENDED = 'You were signed out by the server. Work that was not sent is still on this device.';

function show(session: Session): void {
  useSession.setState(session, true);
}

async function leave(notice?: string): Promise<void> {
  const session = useSession.getState();
  withdrawQuestion();
  await forgetCredentials();
  // The screens go first, so that an open editor stores its last keystrokes.
  show({ stage: 'signed-out', notice });
  if (session.stage === 'working') await session.workspace.engine.close();
}

async function resume(credentials: Credentials): Promise<void> {
  const { teamId } = credentials.user;
  if (teamId === null) return show({ stage: 'teamless', credentials });
  const workspace = await openWorkspace(credentials, { ...credentials.user, teamId }, () => void leave(SESSION_ENDED));
  show({ stage: 'working', credentials, workspace });
}

async function enter(address: string, { token, user }: SessionAnswer): Promise<void> {
  await saveCredentials({ address, token, user });
  await resume({ address, token, user });
}

function requestTeam(api: Api, choice: TeamChoice): Promise<TeamAnswer> {
  return choice.kind === 'create' ? api.createTeam(choice.name) : api.joinTeam(choice.inviteCode);
}

export async function startSession(): Promise<void> {
  try {
    await claimStore(() => show({ stage: 'open-elsewhere' }));
    const credentials = await loadCredentials();
    if (credentials) await resume(credentials);
    else show({ stage: 'signed-out' });
  } catch (error) {
    show({ stage: 'broken', reason: messageOf(error) });
  }
}

export async function signIn(address: string, account: SignIn): Promise<void> {
  await enter(address, await new Api(address).signIn(account));
}

/** Safe to repeat: after a mistyped invite code or a lost answer, the account that was already made is used. */
export async function signUp(address: string, account: SignUp, team: TeamChoice): Promise<void> {
  const api = new Api(address);
  const { token, user } = await api.signUp(account).catch(async (error: unknown) => {
    const existing = failedWith(error, 'email-taken') ? await api.signIn(account).catch(() => undefined) : undefined;
    if (existing?.user.teamId !== null) throw error;
    return existing;
  });
  await chooseTeam({ address, token, user }, team);
}

export async function chooseTeam({ address, token }: Credentials, team: TeamChoice): Promise<void> {
  try {
    const { user } = await requestTeam(new Api(address, token), team);
    await enter(address, { token, user });
  } catch (error) {
    if (!failedWith(error, 'session-refused', 'already-in-team')) throw error;
    await leave(messageOf(error));
  }
}

export async function signOut(): Promise<void> {
  const session = useSession.getState();
  if (!('credentials' in session)) return;
  const { address, token } = session.credentials;
  await leave();
  // With no signal the server cannot be told, but the token is gone from this device either way.
  new Api(address, token).signOut().catch(() => undefined);
}
