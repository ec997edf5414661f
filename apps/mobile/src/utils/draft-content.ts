import {
  cutTo,
  dropNul,
  LIMITS,
  mediaOf,
  recordContentSchema,
  submitObstacles,
  type RecordContent,
  type Step,
  type TechDetail,
} from '@fleetlog/shared';

/** A detail cannot be stored without a label, and its value may be typed first. */
const NO_LABEL = '(no label)';

/** Messages by the path of their field, such as `title` or `steps.2.caption`. */
export type Faults = Record<string, string | undefined>;

function tidy(text: string): string {
  return dropNul(text).trim();
}

export function isBlankDetail({ label, value }: TechDetail): boolean {
  return tidy(label + value) === '';
}

export function isBlankStep({ caption, media }: Step): boolean {
  return tidy(caption) === '' && media.length === 0;
}

export function isFullOfMedia(record: { steps: Step[] }, incoming = 0): boolean {
  return mediaOf(record).length + incoming >= LIMITS.mediaPerRecord;
}

/** A stored record as the editor shows it: a draft's missing label is missing again, for "Submit" to ask for. */
export function asTyped(stored: RecordContent): RecordContent {
  if (stored.submitRequested) return stored;
  const techDetails = stored.techDetails.map((row) => (row.label === NO_LABEL ? { ...row, label: '' } : row));
  return { ...stored, techDetails };
}

/**
 * As much of what is typed as the rules let in, so that no field keeps another from being saved.
 * A submitted record must stay complete, so a field that is incomplete for now keeps its `opened` value.
 */
export function storable(typed: RecordContent, opened: RecordContent, now: string): RecordContent {
  const content = recordContentSchema.parse({
    ...typed,
    title: cutTo(tidy(typed.title), LIMITS.title),
    description: cutTo(dropNul(typed.description), LIMITS.description),
    siteName: cutTo(tidy(typed.siteName ?? ''), LIMITS.siteName),
    techDetails: typed.techDetails
      .filter((row) => !isBlankDetail(row))
      .map(({ id, label, value }) => ({
        id,
        label: cutTo(tidy(label), LIMITS.detailLabel) || NO_LABEL,
        value: cutTo(tidy(value), LIMITS.detailValue),
      })),
    steps: typed.steps
      .filter((step) => !isBlankStep(step))
      .map((step) => ({ ...step, caption: cutTo(tidy(step.caption), LIMITS.stepCaption) })),
  });
  const { title, performedAt, siteName, latitude, longitude, accuracyM, steps } = opened;
  const before = {
    title: { title },
    performedAt: { performedAt },
    siteName: { siteName, latitude, longitude, accuracyM },
    steps: { steps },
  };
  const obstacles = content.submitRequested ? submitObstacles(content, now) : [];
  return obstacles.reduce((whole, { field }) => ({ ...whole, ...before[field] }), content);
}

/** Broken limits always count. What is merely missing counts once the record `mustBeComplete`. */
export function faultsOf(typed: RecordContent, mustBeComplete: boolean, now: string): Faults {
  const techDetails = typed.techDetails.map((row) =>
    mustBeComplete && !isBlankDetail(row) ? row : { ...row, label: tidy(row.label) || NO_LABEL },
  );
  const issues = recordContentSchema.safeParse({ ...typed, techDetails }).error?.issues ?? [];
  const tidied = { ...typed, title: tidy(typed.title), siteName: tidy(typed.siteName ?? '') };
  const obstacles = mustBeComplete ? submitObstacles(tidied, now) : [];
  return Object.fromEntries([
    ...issues.map(({ path, message }) => [path.join('.'), message] as const),
    ...obstacles.map(({ field, message }) => [field, message] as const),
  ]);
}
