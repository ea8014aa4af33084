import type { ReportQuestion } from '../../../domain/report/report';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { html } from '../html';
import { anchor } from '../navigation';
import { type Blocks, isLong, leadIn, typed, under, whole } from '../parts/blocks';
import { photoRows } from '../parts/photos';
import { majorTopline } from './pieces';

/** The answer stands beside its question, unless either is long enough to run over pages. */
function questionBlocks({ title, answer, photos }: ReportQuestion, content: Content): Blocks {
  const reply = answer
    ? typed(answer)
    : html`<span class="muted"
        >${t(photos.length > 0 ? 'front.questions.inPhotos' : 'front.questions.unanswered')}</span
      >`;
  const asked = html`<p class="asked">${typed(title)}</p>`;
  const words = isLong(title + answer)
    ? [leadIn(html`<div class="question">${asked}</div>`), html`<div>${reply}</div>`]
    : [
        whole(
          html`<div class="question beside">
            ${asked}
            <div class="grow">${reply}</div>
          </div>`,
        ),
      ];
  const rows = photoRows(photos, content).map(
    (row) => html`<div class="answer-photos">${row}</div>`,
  );
  return words.length > 1 ? [...words, ...rows] : under(html`${words}`, rows);
}

export function questionsChapter(content: Content): Blocks {
  const { questions, vehicle } = content.report;
  if (questions.length === 0) return [];
  const title = t('front.questions.title');
  const asker = vehicle.clientName && [t('front.questions.askedBy'), ' ', vehicle.clientName];
  return under(
    majorTopline([anchor('questions', title), title], asker),
    questions.flatMap((question) => questionBlocks(question, content)),
  );
}
