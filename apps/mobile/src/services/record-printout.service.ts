import { mediaOf, titleOf, type Installation } from '@fleetlog/shared';
import { recordDocument } from '@fleetlog/shared/document';
import { smallPictureIdOf } from '@/utils/small-picture';
import { within } from '@/utils/within';
import type { Printout } from './print.types';
import type { Workspace } from './workspace.service';

const A4 = { width: 210, height: 297, margin: 15 };
/** On one bar of signal a download neither ends nor fails, and must not hold up the PDF. */
const PICTURE_WAIT_MS = 8000;

async function inlinePicture({ files, engine }: Workspace, id: string): Promise<string | undefined> {
  const kept = await files.inline(id);
  if (kept) return kept;
  return (await within(PICTURE_WAIT_MS, engine.ensureSmallPicture(id))) ? files.inline(id) : undefined;
}

/** Made from what is on the device, so it needs no signal. */
export async function printoutOf(
  workspace: Workspace,
  record: Installation,
): Promise<Printout & { absentPictures: number }> {
  const { fleet } = workspace.engine.state;
  const unit = fleet.unit(record.equipmentId);
  if (!unit) throw new Error("This record's unit was deleted.");

  const ids = mediaOf(record).flatMap((media) => smallPictureIdOf(media) ?? []);
  const pictures = await Promise.all(ids.map((id) => inlinePicture(workspace, id).catch(() => undefined)));
  const pictureById = new Map<string | undefined, string | undefined>(ids.map((id, index) => [id, pictures[index]]));
  const document = recordDocument({
    unit,
    record,
    comments: fleet.commentsOf(record.id),
    nameOf: (userId) => fleet.nameOf(userId),
    smallPicture: (media) => pictureById.get(smallPictureIdOf(media)),
  });
  const absentPictures = pictures.filter((picture) => !picture).length;
  return { title: `${unit.name} - ${titleOf(record)}`, document, page: A4, absentPictures };
}
