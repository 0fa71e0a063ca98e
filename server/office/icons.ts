import { html } from './html';

/** The Lucide icons that the build puts in the style sheet. */
export const ICONS = [
  'arrow-left',
  'building',
  'chevron-down',
  'chevron-right',
  'chevrons-up-down',
  'circle-alert',
  'circle-check',
  'copy',
  'download',
  'eraser',
  'eye',
  'eye-off',
  'file-spreadsheet',
  'images',
  'info',
  'key-round',
  'log-out',
  'mail',
  'scroll-text',
  'sparkles',
  'upload',
  'users',
] as const;

export type IconName = (typeof ICONS)[number];

export const icon = (name: IconName) =>
  html`<span class="icon icon-${name}" aria-hidden="true"></span>`;
