import { bolt, closeUp, hose, label, line, repeat, rust, type Scene } from './svg';

const spring = (index: number): Scene => hose(`M452 ${10 + index * 36}l136 -20`, 15);
const stud = (index: number): Scene =>
  `<g transform="rotate(${index * 72})">${bolt(0, -56, 1.2)}</g>`;

export const brakeCorner = `<rect y="-500" width="800" height="1100" fill="url(#steel)"/>
  <circle cx="250" cy="350" r="270" fill="#23282e" filter="url(#soft)"/>
  <path d="M690 0H800V600H720Q670 300 690 0Z" fill="#35526b"/>${line('M380 480L760 540', '#0f1215', 52)}
  <rect x="494" width="52" height="330" rx="10" fill="url(#steel)"/>${repeat(4, spring)}
  <g transform="translate(250 340)" filter="url(#lift)"><circle r="206" fill="#5d4633"/><circle r="199" fill="url(#alloy)"/>
    ${repeat(9, (index) => `<circle r="${116 + index * 9}" fill="none" stroke="#6f7982" opacity=".35"/>`)}
    <circle r="102" fill="url(#steel)" stroke="#6b5039" stroke-width="6"/>${repeat(5, stud)}<circle r="28" fill="#23282e"/></g>
  <path d="M378 214Q460 206 488 270Q506 340 484 410Q456 470 378 462Q420 340 378 214Z" fill="url(#steel)" stroke="#2a3036" stroke-width="3" filter="url(#lift)"/>
  <rect x="428" y="292" width="36" height="92" rx="12" fill="#23282e"/>${bolt(432, 246, 1.3)}${bolt(432, 432, 1.3)}
  ${hose('M506 350C610 380 620 300 630 250S670 150 716 150', 26)}${line('M488 345L516 353M704 151H740', '#c2a868', 30)}${line('M750 150Q776 146 776 0', '#aab2ba', 7)}
  <path d="M611 278L634 286L629 300L607 291Z" fill="#d6c9a6"/>${line('M613 280L617 294M620 283L624 297M627 285L612 292M633 288L621 296', '#6e6146', 1)}
  ${line('M617 266l8 4l5-2l7 4M620 254l7 3l9-1M603 304l8 5l5-1l7 5M597 317l9 6l8 1', '#9aa3ab', 1.4)}`;

export const crackedHose = closeUp(brakeCorner, 618, 288, 4.2, 8);

function rib(x: number, worn: boolean): Scene {
  const sipe = (index: number): Scene =>
    line(`M${x + 4} ${index * 46}l${worn ? 30 : 84} ${worn ? 8 : 22}`, '#0d1013', worn ? 2 : 6);
  return `<rect x="${x}" y="-40" width="92" height="680" fill="${worn ? '#565b61' : '#3a3f45'}"/>${repeat(14, sipe)}`;
}

export function treadGauge(depth: string): Scene {
  return `<rect width="800" height="600" fill="url(#asphalt)"/><g transform="rotate(3 400 300)">
    <rect x="110" y="-60" width="590" height="720" rx="60" fill="#14171b" filter="url(#lift)"/><rect x="220" y="-40" width="40" height="680" fill="#33383d"/>
    ${repeat(5, (index) => rib(134 + index * 112, index === 0))}</g>
    <g transform="translate(238 300) rotate(-8)" filter="url(#lift)">${line('M0 0H90', '#dde2e6', 7)}
    <rect x="50" y="-70" width="22" height="140" rx="6" fill="url(#alloy)"/><rect x="70" y="-16" width="360" height="32" rx="6" fill="url(#alloy)"/>
    <rect x="120" y="-62" width="240" height="124" rx="20" fill="#1f66c1"/><rect x="140" y="-42" width="168" height="84" rx="8" fill="#cfe0cc"/>
    ${label(depth, 224, 20, 58, '#1c2a1e')}<circle cx="334" cy="-18" r="12" fill="#f2b21d"/><circle cx="334" cy="20" r="12" fill="#e9ecee"/></g>`;
}

export const muffler = `<rect width="800" height="600" fill="url(#plastic)"/>
  ${repeat(7, (index) => `<rect x="${index * 124 - 20}" y="-20" width="64" height="640" rx="20" fill="#14171b" opacity=".55"/>`)}
  ${line('M0 86H800', '#35526b', 70)}${repeat(5, (index) => bolt(80 + index * 160, 86, 1.4))}${line('M0 530H800M0 548H800', '#7f8992', 5)}
  <g transform="rotate(-6 400 320)">${hose('M600 130V230', 26)}${line('M-40 330H840', '#565f68', 66)}${line('M-40 314H840', '#aab2ba', 10, 0.6)}
  <rect x="350" y="216" width="360" height="224" rx="64" fill="url(#alloy)" filter="url(#lift)"/>
  ${repeat(4, (index) => line(`M${450 + index * 60} 220V436`, '#6f7982', 4, 0.6))}
  <rect x="226" y="268" width="34" height="124" rx="10" fill="#6b3416"/>${rust(300, 330, 92, 34)}${rust(376, 332, 26, 62)}${bolt(243, 282)}${bolt(243, 378)}</g>`;
