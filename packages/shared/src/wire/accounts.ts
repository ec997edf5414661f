import { z } from 'zod';
import { LIMITS } from '../limits';
import { teamSchema, userSchema } from '../model/team';
import { required } from '../text';

/** No I, L, O, 0 or 1, which are misread for each other. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_LENGTH = 6;

const NOT_AN_EMAIL = 'Enter an e-mail address, such as sam@example.com.';

const emailSchema = z
  .string()
  .max(2 * LIMITS.email, { error: NOT_AN_EMAIL, abort: true })
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(LIMITS.email, { error: NOT_AN_EMAIL, abort: true })
  .regex(/^[^\s\p{C}@<>(),;:"]+@[^\s\p{C}@<>(),;:".]+(\.[^\s\p{C}@<>(),;:".]+)+$/u, NOT_AN_EMAIL);

// Keyboards differ in how they compose accents, and a password must work from each.
const passwordSchema = z
  .string()
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters.`)
  .normalize('NFKC');
const newPasswordSchema = passwordSchema.min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters.`);

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: required(LIMITS.displayName, 'Enter your name.'),
});
export type SignUp = z.output<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema.min(1, 'Enter your password.') });
export type SignIn = z.output<typeof signInSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmSchema = z.object({ token: z.string().trim().min(1).max(200), password: newPasswordSchema });

export const createTeamSchema = z.object({ name: required(LIMITS.teamName, 'Enter a team name.') });
export const joinTeamSchema = z.object({
  inviteCode: z
    .string()
    .overwrite((code) =>
      code
        .normalize('NFKC')
        .replace(/[\s\0-]/g, '')
        .toUpperCase(),
    )
    .length(INVITE_LENGTH, `An invite code has ${INVITE_LENGTH} characters.`),
});
export const memberRightsSchema = z.object({ isAdmin: z.boolean() });

export const sessionAnswerSchema = z.object({ token: z.string(), user: userSchema });
export type SessionAnswer = z.output<typeof sessionAnswerSchema>;

export const teamAnswerSchema = z.object({ team: teamSchema, user: userSchema });
export type TeamAnswer = z.output<typeof teamAnswerSchema>;

export const resetAnswerSchema = z.object({
  delivery: z.enum(['email', 'operator']).describe('How this server hands out reset links, whatever the address.'),
});
export type ResetAnswer = z.output<typeof resetAnswerSchema>;
