import type { Finding } from '../../../domain/report/finding';
import { type ReportWheel, wheelStatus } from '../../../domain/report/wheelStatus';
import type { Outcome } from '../../../domain/topics/items/assessItem';
import type { Recommendation } from '../../../domain/topics/signoff/signoff';
import { t } from '../../../i18n';
import { printColors } from '../../../theme/print';
import { STATUS_TONES, type StatusTone, WHEEL_OUTCOMES } from '../../../theme/statusTones';
import { toneColors } from '../../../theme/tones';
import { type Html, html, type Part } from '../html';
import { icon, type IconName } from './icons';
import { shorten } from './shorten';

const LETTERS_OF_NOTE = 20;

type Status = keyof typeof STATUS_TONES | 'info' | 'signed';

const PRINTED_TONES: Record<Status, StatusTone> = {
  ...STATUS_TONES,
  info: { tone: 'primary' },
  signed: { tone: 'primary' },
};

const ICONS: Record<Status, IconName> = {
  pass: 'check',
  advisory: 'triangle',
  fail: 'cross',
  na: 'minus',
  recorded: 'pencil',
  reference: 'info',
  ungraded: 'info',
  notInspected: 'ring',
  minor: 'alert',
  moderate: 'cross',
  major: 'cross',
  safety: 'octagon',
  proceed: 'check',
  negotiate: 'exchange',
  walk_away: 'noEntry',
  info: 'info',
  signed: 'lock',
};

export function colorsOf(status: Status, solid = false): { ground: string; ink: string } {
  const look = PRINTED_TONES[status];
  const { ground, ink } = toneColors(look.tone, look.solid ?? solid);
  return { ground: printColors[ground], ink: printColors[ink] };
}

function paint(status: Status, solid = false): string {
  const { ground, ink } = colorsOf(status, solid);
  return `background: ${ground}; color: ${ink}`;
}

/** A status is an icon and a word as well as a colour, so it survives a black and white print. */
export function badge(status: Status, label: string, large = false): Html {
  const content = [icon(ICONS[status], large ? 20 : 13), label];
  return html`<span class="badge ${large && 'large'}" style="${paint(status, large)}"
    >${content}</span
  >`;
}

export function outcomeBadge(outcome: Outcome): Html {
  return badge(outcome, t(`findings.outcome.${outcome}`));
}

export function findingBadge({ advisory, severity }: Finding): Html {
  return advisory ? outcomeBadge('advisory') : badge(severity, t(`findings.severity.${severity}`));
}

/** Stands for a finding in a table of its section. */
export function findingNumberBadge({ number, advisory, severity }: Finding): Html {
  return badge(advisory ? 'advisory' : severity, t('report.section.finding', { number }));
}

export function recommendationBadge(recommendation: Recommendation | null): Html {
  return recommendation
    ? badge(recommendation, t(`findings.recommendation.${recommendation}`), true)
    : badge('notInspected', t('report.keyFigures.noRecommendation'), true);
}

export function flagBadges(wheel: ReportWheel): Html {
  const { flags, finding, note } = wheel;
  const status = wheelStatus(wheel);
  if (status === 'noted') return badge(WHEEL_OUTCOMES.noted, shorten(note, LETTERS_OF_NOTE).text);
  if (status !== 'flagged')
    return badge(WHEEL_OUTCOMES[status], t(`findings.wheelStatus.${status}`));
  return html`<div class="line">
    <p class="grow small">${flags.map(({ title }) => title).join('; ')}</p>
    ${finding && findingNumberBadge(finding)}
  </div>`;
}

/** A finding's number, as its pin shows it. */
export function numberDisc({ number, severity }: Finding): Html {
  return html`<span class="disc" style="${paint(severity, true)}">${number}</span>`;
}

export function notice(status: Status, title: string, detail: Part = ''): Html {
  const { solid } = PRINTED_TONES[status];
  return html`<div class="whole notice" style="${paint(status)}">
    <div class="line">
      ${icon(ICONS[status], 16)}
      <div class="grow">
        <b>${title}</b>
        <div style="color: ${solid ? 'inherit' : printColors.text}">${detail}</div>
      </div>
    </div>
  </div>`;
}
