import { timestamp } from '../../src/domain/basics/text/dates';
import type { Edit } from '../../src/domain/inspection/edits';
import { patchAnswer } from '../../src/domain/inspection/itemEdits';
import { fitTemplate } from '../../src/domain/templates/fitTemplate';
import { sedan } from '../../src/domain/templates/starting/sedan';
import { passingAnswer } from './passing';
import { readings } from './readings';
import { ANSWERS, BODYWORK, QUESTIONS, SIGNOFF, VEHICLE, wheels } from './story';

/** All of the sample but its photos, for a draft of the sedan template in US units. */
export function sampleEdits(today: Date): Edit[] {
  const answers = fitTemplate(sedan)
    .sections.flatMap(({ items }) => items)
    .map((item) => patchAnswer(item, ANSWERS[item.id] ?? passingAnswer(item)));
  return [
    ...VEHICLE,
    ...QUESTIONS,
    ...readings(timestamp(today)),
    ...answers,
    ...wheels(today),
    ...BODYWORK,
    SIGNOFF,
  ];
}
