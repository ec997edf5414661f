import type { Equipment } from '@fleetlog/shared';
import type { CodeChoice, Fleet } from '@fleetlog/sync';
import { ask, type Question } from '@/store/question.store';

type Claimant = Pick<Equipment, 'name' | 'qrValue'>;

function questionFor(
  { name, qrValue }: Claimant,
  value: string | null,
  holder: Equipment | undefined,
): Question | undefined {
  if (value === qrValue) return undefined;
  if (value === null) {
    const message = `The label on ${name} will stop working. Its records stay with it.`;
    return { title: 'Unlink this code?', message, yes: 'Unlink code', isDestructive: true };
  }
  const oldLabel = qrValue === null ? '' : `The old label on ${name} will stop working. `;
  if (holder) {
    const message = `This code opens ${holder.name}. It will open ${name} instead, and ${holder.name} will have no code. ${oldLabel}Records stay with their units.`;
    return { title: 'Move this code?', message, yes: 'Move code' };
  }
  if (!oldLabel) return undefined;
  return { title: 'Replace its code?', message: `${oldLabel}Its records stay with it.`, yes: 'Replace code' };
}

/** Asks first if giving `claimant` this code would end a link. Resolves to undefined if the user declines. */
export async function agreeOnCode(
  fleet: Fleet,
  claimant: Claimant,
  value: string | null,
): Promise<CodeChoice | undefined> {
  const holder = value === null ? undefined : fleet.holderOf(value);
  const question = questionFor(claimant, value, holder);
  return !question || (await ask(question)) ? { value, takenFrom: holder?.id } : undefined;
}
