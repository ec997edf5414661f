import { codeSchema, readCode, unitFieldsSchema, type Equipment } from '@fleetlog/shared';
import type { NumberTwin } from '@fleetlog/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { agreeOnCode } from '@/utils/code-question';
import { useFleet, useWorkspace } from './useWorkspace';

const schema = unitFieldsSchema.extend({
  qrValue: z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(codeSchema.nullable()),
});
type Typed = z.input<typeof schema>;
type Parsed = z.output<typeof schema>;

const BLANK: Typed = {
  name: '',
  type: 'dump_truck',
  fleetNumber: '',
  make: '',
  model: '',
  serialNumber: '',
  qrValue: '',
};

interface UnitForm {
  form: UseFormReturn<Typed, unknown, Parsed>;
  /** The code in its field, if that holds a valid one. */
  code: string | undefined;
  /** Another unit that has that code now. */
  holder: Equipment | undefined;
  twins: NumberTwin[];
  /** Calls back with the unit's id, unless a field is wrong or the user declines to end a link. */
  save: (onSaved: (unitId: string) => void) => Promise<void>;
}

export function useUnitForm(unitId: string | undefined, firstCode = ''): UnitForm {
  const { engine } = useWorkspace();
  const fleet = useFleet();
  const [seen] = useState(() => (unitId ? fleet.unit(unitId) : undefined));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: seen ?? { ...BLANK, qrValue: firstCode } });
  const [typedCode, fleetNumber, serialNumber] = useWatch({
    control: form.control,
    name: ['qrValue', 'fleetNumber', 'serialNumber'],
  });

  async function store({ qrValue, ...fields }: Parsed): Promise<string | undefined> {
    // A teammate may have changed the code since the form opened, so the question is about the link as it is now.
    const codeNow = (seen && engine.state.fleet.unit(seen.id)?.qrValue) ?? null;
    const wanted = seen?.qrValue === qrValue ? codeNow : qrValue;
    const choice = await agreeOnCode(engine.state.fleet, { name: fields.name, qrValue: codeNow }, wanted);
    if (!choice) return undefined;
    if (!seen) return engine.units.create(fields, choice);
    await engine.units.update({ ...seen, qrValue: codeNow }, fields, choice);
    return seen.id;
  }

  const reading = readCode(typedCode ?? '');
  const code = reading.kind === 'code' ? reading.value : undefined;
  const holder = code === undefined ? undefined : fleet.holderOf(code);
  return {
    form,
    code,
    holder: holder?.id === seen?.id ? undefined : holder,
    twins: fleet.numberTwins({ fleetNumber, serialNumber }, seen?.id),
    save: (onSaved) =>
      form.handleSubmit(async (parsed) => {
        const savedId = await store(parsed);
        if (savedId) onSaved(savedId);
      })(),
  };
}
