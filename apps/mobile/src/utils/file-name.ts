/** At four bytes each, these still fit the 255 bytes that file systems allow. */
const LONGEST_NAME = 60;

/** The letters and digits of a title, in any script, joined by dashes: nothing that a path or an address could misread. */
export function fileNameOf(title: string): string {
  const dashed = title.normalize().replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return Array.from(dashed).slice(0, LONGEST_NAME).join('').replace(/^-|-$/g, '') || 'Untitled';
}
