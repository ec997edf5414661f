import dayjs from 'dayjs';
import { html, type Markup, type MarkupPart } from '../markup';
import type { Comment } from '../model/comment';
import { EQUIPMENT_TYPE_NAMES, type UnitFields } from '../model/equipment';
import { STAGE_NAMES, stageOf, titleOf, type Installation, type Media, type TechDetail } from '../model/installation';
import { DOCUMENT_STYLE } from './document-style';
import { criticalFirst, durationText, mediaName, positionOf, positionText } from './record-wording';

export interface DocumentSources {
  unit: UnitFields;
  record: Installation;
  /** Oldest first. */
  comments: readonly Comment[];
  nameOf: (userId: string) => string;
  /** The address of an item's small picture, if there is one to show. */
  smallPicture: (media: Media) => string | undefined;
  /** For a page on screen: a photo links to this address, and a video plays from it. */
  fullFile?: (media: Media) => string | undefined;
}

/** The reader may be in another time zone. */
function timeText(time: string): string {
  return dayjs(time).format('D MMM YYYY, HH:mm [UTC]Z').replace('+00:00', '');
}

function facts(values: Record<string, string | null>): Markup {
  const rows = Object.entries(values).map(
    ([label, value]) => value && html`<div><dt>${label}</dt><dd dir="auto">${value}</dd></div>`,
  );
  return html`<dl>${rows}</dl>`;
}

function paragraph(text: string): MarkupPart {
  return text.trim() !== '' && html`<p dir="auto">${text}</p>`;
}

function section(heading: string, content: MarkupPart): MarkupPart {
  return content && html`<section><h2>${heading}</h2>${content}</section>`;
}

function detailTable(details: TechDetail[]): MarkupPart {
  const rows = details.map(
    ({ label, value }) => html`<tr><th scope="row" dir="auto">${label}</th><td dir="auto">${value}</td></tr>`,
  );
  return rows.length > 0 && html`<table>${rows}</table>`;
}

function picture(media: Media, name: string, sources: DocumentSources): Markup {
  const small = sources.smallPicture(media);
  const full = sources.fullFile?.(media);
  if (full && media.kind === 'video') {
    const poster = small && html` poster="${small}"`;
    return html`<video controls playsinline preload="none" aria-label="${name}" src="${full}"${poster}></video>`;
  }
  if (full) return html`<a href="${full}"><img alt="${name}" src="${small ?? full}"></a>`;
  return small ? html`<img alt="${name}" src="${small}">` : html`<span class="absent">No picture yet</span>`;
}

function steps(sources: DocumentSources): MarkupPart {
  const parts = sources.record.steps.map((step, stepIndex) => {
    const figures = step.media.map((media, index) => {
      const name = mediaName(media, stepIndex, index);
      const length = media.kind === 'video' && media.durationS !== null && ` · ${durationText(media.durationS)}`;
      return html`<figure>${picture(media, name, sources)}<figcaption>${name}${length}</figcaption></figure>`;
    });
    return html`<h3>Step ${stepIndex + 1}</h3>${paragraph(step.caption)}<div>${figures}</div>`;
  });
  return parts.length > 0 && parts;
}

function thread({ comments, nameOf }: DocumentSources): MarkupPart {
  const parts = criticalFirst(comments).map(
    ({ authorId, body, createdAt, critical }) =>
      html`<article${critical && html` class="critical"`}>
  <small>${critical && html`<strong>Critical</strong> · `}<bdi>${nameOf(authorId)}</bdi> · ${timeText(createdAt)}</small>
  ${paragraph(body)}
</article>`,
  );
  return parts.length > 0 && parts;
}

/** One record as a whole HTML page, with no script: the source of its PDF, and the page behind a share link. */
export function recordDocument(sources: DocumentSources): Markup {
  const { unit, record, nameOf } = sources;
  const position = positionOf(record);
  return html`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${titleOf(record)} · ${unit.name}</title>
${DOCUMENT_STYLE}
<header>
  ${paragraph(unit.name)}
  ${facts({
    Type: EQUIPMENT_TYPE_NAMES[unit.type],
    'Fleet number': unit.fleetNumber,
    Make: unit.make,
    Model: unit.model,
    'Serial number': unit.serialNumber,
  })}
</header>
<main>
  <h1 dir="auto">${titleOf(record)}</h1>
  ${facts({
    Date: timeText(record.performedAt),
    Installer: nameOf(record.authorId),
    Status: STAGE_NAMES[stageOf(record)],
    Site: record.siteName,
    Position: position && positionText(position),
  })}
  ${section('Description', paragraph(record.description))}
  ${section('Technical details', detailTable(record.techDetails))}
  ${section('Steps', steps(sources))}
  ${section('Comments', thread(sources))}
</main>
</html>`;
}
