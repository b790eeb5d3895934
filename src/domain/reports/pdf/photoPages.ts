import type { AttackFields } from '../../attack';
import { formatAttackTitle } from '../../attackTitle';
import { formatCount } from '../../text';
import { getLocalDay } from '../../time/zonedTime';
import { type Markup, markup } from './markup';
import { getContentBox } from './pageGeometry';
import { type Page, paginateBlocks } from './pagination';
import type { PdfContext } from './pdfContext';

export const PHOTO_FIGURE_HEIGHT = 278;
const PHOTO_COLUMN_COUNT = 2;

export interface PdfPhoto {
  attack: AttackFields;
  /** Null when the file could not be read. */
  jpegBase64: string | null;
}

export interface PhotoSelection {
  /** Oldest first. */
  photos: PdfPhoto[];
  omittedCount: number;
}

function renderPhoto({ attack, jpegBase64 }: PdfPhoto, { dateFormatter }: PdfContext): Markup {
  const dayText = dateFormatter.formatDay(getLocalDay(attack.startedAt), 'dayMonthYear');
  const image =
    jpegBase64 === null
      ? markup`<p class="muted">This photo couldn't be read</p>`
      : markup`<img alt="" src="data:image/jpeg;base64,${jpegBase64}">`;
  return markup`<figure>
    <div class="frame">${image}</div>
    <figcaption>
      <p class="line"><b>${dayText}, ${dateFormatter.formatTime(attack.startedAt)}</b>${
        attack.severity !== null && ` · Severity ${attack.severity}`
      }</p>
      <p class="line muted">${formatAttackTitle(attack)}</p>
    </figcaption>
  </figure>`;
}

function describeSelection({ photos, omittedCount }: PhotoSelection): string {
  return omittedCount === 0
    ? `${formatCount(photos.length, 'photo')}, dated by the start of the attack`
    : `The latest ${photos.length}, with ${formatCount(omittedCount, 'earlier photo')} left out · Dated by the start of the attack`;
}

export function renderPhotoPages(selection: PhotoSelection, context: PdfContext): Page[] {
  // The figures of one row share its height.
  const height = PHOTO_FIGURE_HEIGHT / PHOTO_COLUMN_COUNT;
  const rowCount = Math.floor(getContentBox(context.paper).height / PHOTO_FIGURE_HEIGHT);
  const blocks = selection.photos.map((photo) => ({
    content: renderPhoto(photo, context),
    height,
  }));
  return paginateBlocks(blocks, rowCount * PHOTO_FIGURE_HEIGHT).map((figures) => ({
    heading: { title: 'Photos', subtitle: describeSelection(selection) },
    content: markup`<div class="photos">${figures}</div>`,
  }));
}
