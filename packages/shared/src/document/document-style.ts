import { html } from '../markup';

/** System fonts only, since a phone prints without waiting for others. Nothing is told by colour alone. */
export const DOCUMENT_STYLE = html`<style>
  * { box-sizing: border-box; }
  html { font: 16px/1.45 system-ui, sans-serif; color: #14181f; background: #fff; }
  body { max-width: 48rem; margin: 0 auto; padding: 1.5rem 1rem; overflow-wrap: anywhere; }
  header { padding-bottom: 0.75rem; border-bottom: 3px solid #ff6b00; }
  header p { font-size: 1.25rem; font-weight: 700; }
  h1, h2, h3 { line-height: 1.25; break-after: avoid; }
  h1 { margin: 1.25rem 0 0; font-size: 1.75rem; }
  h2 { margin: 1.75rem 0 0.5rem; font-size: 1.2rem; }
  h3 { margin: 1rem 0 0; font-size: 1rem; }
  h3 + p { break-after: avoid; }
  p, dd { margin: 0; }
  [dir=auto] { white-space: pre-wrap; unicode-bidi: plaintext; }
  dl { display: flex; flex-wrap: wrap; gap: 0.5rem 2rem; margin: 0.5rem 0 0; }
  dt, figcaption, small { font-size: 0.85rem; color: #4d5766; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0.4rem 0.6rem; border: 1px solid #c5cbd4; text-align: start; vertical-align: top; }
  th { width: 38%; font-weight: 600; }
  tr, figure, article { break-inside: avoid; }
  figure { display: inline-block; width: 33.33%; margin: 0.5rem 0 0; padding-right: 0.5rem; vertical-align: top; }
  img, video, .absent { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: contain; background: #eef0f3; }
  .absent { padding: 0.5rem; color: #4d5766; border: 1px solid #c5cbd4; }
  article { margin-top: 0.5rem; padding: 0.5rem 0.75rem; border: 1px solid #c5cbd4; border-radius: 6px; }
  .critical { border: 2px solid #b91c1c; background: #fef2f2; }
  .critical strong { color: #b91c1c; }
  @media screen and (max-width: 32rem) { figure { width: 50%; } }
  @media print { html { font-size: 13px; } body { max-width: none; padding: 0; } }
</style>`;
