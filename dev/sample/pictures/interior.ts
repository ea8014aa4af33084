import { bolt, bothSides, label, line, repeat, type Scene } from './svg';

export function odometer(reading: string): Scene {
  const mark = (index: number): Scene => {
    const angle = ((index * 30 - 120) * Math.PI) / 180;
    return label(String(index), Math.sin(angle) * 150, 10 - Math.cos(angle) * 150, 28, '#e8eef3');
  };
  const tick = (index: number): Scene =>
    `<g transform="rotate(${index * 6 - 120})">${line(`M0-196V${index % 5 ? -187 : -176}`, index > 33 ? '#ff5a52' : '#e8eef3', 3)}</g>`;
  return `<rect width="800" height="600" fill="url(#plastic)"/>
    <path d="M20 500C0 250 150 50 400 50S800 250 780 500Q400 560 20 500Z" fill="#07090c" stroke="#4a525b" stroke-width="6"/>
    ${bothSides(`${line('M140 250Q84 340 104 440', '#2c343c', 14)}${line('M106 336Q94 388 104 440', '#e8eef3', 14)}`)}
    ${label('H', 166, 246, 22, '#ff5a52')}${label('C', 136, 456, 22, '#e8eef3')}${label('F', 634, 246, 22, '#e8eef3')}${label('E', 664, 456, 22, '#e8eef3')}
    <g transform="translate(400 310)">${line('M-180 104A208 208 0 1 1 180 104', '#3f9bf0', 5)}${repeat(41, tick)}${repeat(9, mark)}
      ${line('M-112 16L-192 27', '#ff5a52', 7)}${label('0', 0, 10, 104, '#fff')}${label('mph', 0, 44, 22, '#93a1ad')}
      <rect x="-135" y="108" width="270" height="70" rx="10" fill="#131c25"/>${label(reading, 0, 159, 44, '#fff')}</g>`;
}

export function vinPlate(vin: string): Scene {
  const bar = (index: number): Scene =>
    `<rect x="${150 + index * 7}" y="336" width="${1 + (vin.charCodeAt(index % vin.length) % 5)}" height="62"/>`;
  return `<rect width="800" height="600" fill="url(#paint)"/>${line('M0 74L800 44', '#14181c', 46)}${line('M0 530L800 506', '#243a4d', 4)}
    ${bolt(90, 566, 1.6)}${bolt(710, 550, 1.6)}<g transform="rotate(-2 400 300)">
    <rect x="100" y="150" width="600" height="310" rx="14" fill="#f4f4ef" filter="url(#lift)"/>
    ${label('SAMPLE LABEL · MFD 03/19', 400, 204, 24, '#30363c')}${line('M130 226H670', '#30363c', 2)}
    ${label(vin, 400, 302, 48, '#111')}${repeat(72, bar)}${label('PASSENGER CAR', 400, 436, 22, '#30363c')}</g>`;
}

const vent = (x: number, y: number, width: number): Scene =>
  `<rect x="${x}" y="${y}" width="${width}" height="32" rx="7" fill="#0b0d10" stroke="#9aa3ab" stroke-width="2"/>
  ${line(`M${x + 8} ${y + 11}h${width - 16}M${x + 8} ${y + 21}h${width - 16}`, '#4a525b', 3)}`;

export const cabin = `<rect width="800" height="600" fill="#101317"/><rect width="800" height="220" fill="url(#sky)"/>
  <g filter="url(#haze)">${repeat(12, (index) => `<circle cx="${index * 72}" cy="${206 + Math.sin(index * 2) * 14}" r="54" fill="#adc3ad"/>`)}</g>
  <path d="M0 0H800V30Q400 6 0 30Z" fill="#b9b6ae"/>${bothSides('<path d="M0 0H110L20 230H0Z" fill="#b9b6ae"/>')}
  ${line('M400 16V50', '#1b1f24', 12)}<rect x="335" y="46" width="130" height="40" rx="16" fill="url(#glass)" stroke="#1b1f24" stroke-width="6"/>
  <path d="M0 220Q400 170 800 220V410Q400 380 0 410Z" fill="url(#plastic)"/>${line('M0 306Q400 284 800 306', '#aab2ba', 5)}
  ${vent(20, 256, 60)}${vent(700, 256, 76)}${vent(356, 274, 62)}${vent(426, 274, 62)}
  <rect x="350" y="172" width="144" height="88" rx="9" fill="#0b0d10"/><rect x="360" y="182" width="124" height="68" rx="4" fill="#1d4f86"/>${label('FM 97.1', 422, 224, 20, '#fff')}
  <path d="M352 322H492L520 600H326Z" fill="#2a3036"/>${repeat(3, (index) => `<circle cx="${380 + index * 42}" cy="352" r="14" fill="#14181c" stroke="#b4bcc4" stroke-width="3"/>`)}
  <rect x="388" y="430" width="68" height="120" rx="16" fill="#0b0d10" stroke="#9aa3ab" stroke-width="3"/><rect x="403" y="420" width="38" height="66" rx="17" fill="url(#steel)"/>
  <path d="M112 270Q120 196 204 196T296 270Z" fill="#07090c"/>${line('M170 262A36 36 0 1 1 238 262', '#3f9bf0', 4)}
  <path d="M30 600Q40 500 110 496H250Q310 500 316 600Z M530 600Q536 500 600 496H720Q790 500 796 600Z" fill="#454c54"/>
  ${line('M110 506L96 600M244 506L254 600M604 506L594 600M718 506L732 600', '#272c32', 4)}
  <g filter="url(#lift)"><circle cx="204" cy="340" r="112" fill="none" stroke="#0d1013" stroke-width="28"/>
    <circle cx="204" cy="338" r="116" fill="none" stroke="#59616a" stroke-width="3"/>
    ${line('M104 332H304', '#171b1f', 40)}${line('M186 380L192 440M222 380L216 440', '#9aa3ab', 8)}
    <rect x="154" y="296" width="100" height="92" rx="36" fill="url(#plastic)"/><circle cx="204" cy="338" r="14" fill="url(#alloy)"/></g>`;
