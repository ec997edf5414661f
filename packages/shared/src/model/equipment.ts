import { z } from 'zod';
import { LIMITS } from '../limits';
import { codeSchema } from '../qr/code';
import { blankAsNull, required } from '../text';
import { idSchema, stampFields } from './fields';

export const EQUIPMENT_TYPES = ['dump_truck', 'locomotive', 'loader', 'excavator', 'other'] as const;
export type EquipmentType = (typeof EQUIPMENT_TYPES)[number];

export const EQUIPMENT_TYPE_NAMES: Record<EquipmentType, string> = {
  dump_truck: 'Dump truck',
  locomotive: 'Locomotive',
  loader: 'Loader',
  excavator: 'Excavator',
  other: 'Other',
};

/** What a person types about a unit, apart from its code. */
export const unitFieldsSchema = z.object({
  name: required(LIMITS.unitName, 'Enter a name.'),
  type: z.enum(EQUIPMENT_TYPES),
  fleetNumber: blankAsNull(LIMITS.unitField),
  make: blankAsNull(LIMITS.unitField),
  model: blankAsNull(LIMITS.unitField),
  serialNumber: blankAsNull(LIMITS.unitField),
});
export type UnitFields = z.output<typeof unitFieldsSchema>;

/** Only what changed, so that two people's edits to different fields both survive. */
export const equipmentPayloadSchema = unitFieldsSchema
  .extend({
    qrValue: codeSchema.nullable(),
    qrWas: codeSchema.nullable(),
    qrTakenFrom: idSchema.nullable(),
    qrDismiss: codeSchema.nullable(),
  })
  .partial();
export type EquipmentPayload = z.output<typeof equipmentPayloadSchema>;

export const equipmentDeletionSchema = z.object({ mergeInto: idSchema.nullish() }).nullish();

export const equipmentSchema = unitFieldsSchema.extend({
  ...stampFields,
  createdBy: z.string(),
  qrValue: z.string().nullable(),
  refusedQrValues: z.array(z.string()),
  mergedInto: z.guid().nullable(),
  lastEditId: z.guid().optional().describe('The last `upsert` of this unit that the server took.'),
});
export type Equipment = z.output<typeof equipmentSchema>;

export function changedUnitFields(before: UnitFields | undefined, after: UnitFields): Partial<UnitFields> {
  const changed = unitFieldsSchema.keyof().options.filter((field) => before?.[field] !== after[field]);
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}
