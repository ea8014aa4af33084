import type { ReportQuestion } from '../../../domain/report/report';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { html, type Part } from '../html';
import { anchor, linkTo, pageOf } from '../navigation';
import { type Blocks, bookmarked, isLong, leadIn, typed, under, whole } from '../parts/blocks';
import { gallery } from '../parts/photos';
import { majorTopline } from './pieces';

const PHOTOS_ID = 'question-photos';

function photosInBrief({ photos }: ReportQuestion): Part {
  if (photos.length === 0) return '';
  const numbers = photos.map(({ number }) => number).join(', ');
  const see = t('front.questions.seePhotos', { count: photos.length, numbers });
  const where = pageOf(PHOTOS_ID, (page) => t('front.pages.from', { page }));
  return linkTo(PHOTOS_ID, html`<p class="small">${see} ${where}</p>`);
}

/** The answer stands beside its question, unless they are long enough to run over pages. */
function questionBlocks(question: ReportQuestion): Blocks {
  const { title, answer, photos } = question;
  const reply =
    answer || photos.length > 0
      ? [typed(answer), photosInBrief(question)]
      : html`<span class="muted">${t('front.questions.unanswered')}</span>`;
  const asked = html`<p class="asked">${typed(title)}</p>`;
  const answered = html`<div class="grow">${reply}</div>`;
  return isLong(title + answer)
    ? [leadIn(html`<div class="question">${asked}</div>`), answered]
    : [whole(html`<div class="question beside">${asked}${answered}</div>`)];
}

export function questionsChapter({ report: { questions, vehicle } }: Content): Blocks {
  if (questions.length === 0) return [];
  const asker = vehicle.clientName && t('front.questions.askedBy', { name: vehicle.clientName });
  return under(
    majorTopline(bookmarked('questions', t('front.questions.title')), asker),
    questions.flatMap(questionBlocks),
  );
}

/** Apart from their answers, so that they cannot crowd the sections off page 2. */
export function questionPhotos(content: Content): Blocks {
  const blocks = content.report.questions
    .filter(({ photos }) => photos.length > 0)
    .flatMap(({ title, photos }) =>
      under(html`<p class="asked spaced">${typed(title)}</p>`, gallery(photos, content, false)),
    );
  const head = majorTopline([anchor(PHOTOS_ID), t('front.questions.photos')], '');
  return blocks.length > 0 ? under(head, blocks) : [];
}
