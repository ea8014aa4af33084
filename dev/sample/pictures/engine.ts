import { bolt, bothSides, closeUp, hose, label, line, repeat, type Scene } from './svg';

const coil = (index: number): Scene => `<g transform="translate(${236 + index * 66} 196)">
  ${line('M20 4V-26', '#0d1013', 7)}<rect width="40" height="62" rx="9" fill="url(#plastic)"/>${bolt(20, 46, 0.6)}</g>`;

const runner = (index: number): Scene => hose(`M${250 + index * 66} 384v54`, 38);

const BATTERY = `<rect x="590" y="322" width="140" height="112" rx="8" fill="#14171b"/>
  <rect x="590" y="316" width="140" height="44" rx="8" fill="#363c43"/>
  <rect x="606" y="372" width="108" height="48" rx="4" fill="#e9ecee"/>${label('12 V', 660, 397, 22, '#14171b')}${label('500 CCA', 660, 413, 11, '#59616a')}
  <rect x="600" y="324" width="32" height="28" rx="7" fill="#cf2a2f"/>${bolt(616, 338, 0.7)}${bolt(706, 338)}`;

export const engineBay = `<rect width="800" height="600" fill="#111418"/>
  <path d="M0 0H800V84Q400 40 0 84Z" fill="url(#plastic)"/>${repeat(30, (index) => line(`M${110 + index * 20} 20v22`, '#0b0d10', 6))}
  ${line('M90 120Q400 84 720 122M90 132Q400 96 720 134', '#7f8992', 3)}
  ${bothSides(`<path d="M0 40L74 70Q36 300 66 540L0 600Z" fill="url(#paint)"/><circle cx="104" cy="168" r="48" fill="#3f5e78"/>
    <circle cx="104" cy="168" r="20" fill="#14181c"/>${bolt(104, 134, 0.7)}${bolt(76, 188, 0.7)}${bolt(132, 188, 0.7)}`)}
  ${hose('M210 340Q150 380 190 500', 24)}${hose('M520 380Q580 420 550 510', 24)}${hose('M130 300Q170 250 210 270', 10)}
  <g filter="url(#lift)"><rect x="82" y="286" width="76" height="100" rx="20" fill="#e6e4d8"/><path d="M82 340H158V366Q158 386 138 386H102Q82 386 82 366Z" fill="#7db7d8"/>
    <circle cx="120" cy="312" r="18" fill="#1b1f24"/><circle cx="112" cy="450" r="22" fill="#2f7fe0"/>
    <rect x="204" y="280" width="340" height="112" rx="14" fill="url(#steel)"/></g>
  ${repeat(9, (index) => line(`M${228 + index * 36} 312v66`, '#48515a', 3))}
  <ellipse cx="482" cy="322" rx="52" ry="22" fill="#3a2a12" opacity=".6" filter="url(#soft)"/>
  <path d="M436 298H528C528 316 514 314 512 330C511 346 502 346 501 330C500 320 492 322 491 336C492 372 476 372 477 340C476 322 468 320 465 332C462 342 455 340 455 328C454 314 438 316 436 298Z" fill="#1a1208"/>
  ${line('M482 330V354M505 318V332', '#c79a4a', 1.6, 0.8)}
  <rect x="196" y="154" width="356" height="148" rx="26" fill="#0b0d10"/><rect x="196" y="148" width="356" height="148" rx="26" fill="url(#alloy)"/>
  <rect x="222" y="184" width="266" height="84" rx="14" fill="#7f8992"/>${repeat(4, coil)}${hose('M250 168H540Q580 168 590 130', 9)}
  ${repeat(6, (index) => bolt(222 + index * 61, 282, 0.7))}
  <circle cx="519" cy="222" r="23" fill="url(#plastic)"/>${label('0W-20', 519, 226, 11, '#f2c53d')}
  ${repeat(4, runner)}<rect x="216" y="428" width="268" height="52" rx="24" fill="url(#plastic)"/>
  <circle cx="186" cy="410" r="10" fill="none" stroke="#f28a1d" stroke-width="6"/>
  ${hose('M630 250Q570 270 566 330', 34)}<g filter="url(#lift)"><rect x="590" y="186" width="132" height="104" rx="16" fill="url(#plastic)"/>${BATTERY}</g>
  ${repeat(5, (index) => line(`M608 ${206 + index * 16}h96`, '#14171b', 4))}
  <path d="M40 520Q400 484 760 520L800 600H0Z" fill="url(#plastic)"/><path d="M0 580Q400 548 800 580V600H0Z" fill="#5f83a1"/>
  ${bothSides(bolt(130, 540) + bolt(290, 530))}<rect x="356" y="516" width="88" height="28" rx="3" fill="#f2c53d"/>${label('CAUTION', 400, 535, 14, '#14171b')}`;

export const valveCover = closeUp(engineBay, 390, 280, 1.9);
export const oilLeak = closeUp(engineBay, 478, 312, 4.6, -4);

export function batteryTest(volts: string): Scene {
  return `${closeUp(engineBay, 690, 372, 2.7)}<rect x="660" width="140" height="600" fill="#4c6f8d"/>
    ${line('M600 520C520 660 120 560 130 330Q134 220 200 208', '#d8343a', 8)}${line('M680 520C700 640 500 600 506 330Q506 220 444 208', '#050607', 8)}
    <g transform="rotate(5 650 330)" filter="url(#lift)"><rect x="540" y="140" width="220" height="400" rx="32" fill="#f2b21d"/>
    <rect x="556" y="158" width="188" height="364" rx="20" fill="url(#plastic)"/><rect x="570" y="178" width="160" height="104" rx="8" fill="#cfe0cc"/>
    ${label(volts, 650, 240, 54, '#1c2a1e')}${label('V DC', 650, 270, 20, '#1c2a1e')}
    <circle cx="650" cy="376" r="54" fill="#0d1013" stroke="#59616a" stroke-width="3"/>${line('M650 376L622 340', '#f4f4ef', 9)}
    <circle cx="614" cy="484" r="15" fill="#d8343a"/><circle cx="690" cy="484" r="15" fill="#050607"/></g>`;
}

export const dipstick = `<g filter="url(#soft)">${closeUp(engineBay, 300, 340, 2)}</g>
  <g transform="rotate(-14 400 300)"><path d="M90 150Q300 120 560 150L580 460Q320 490 70 450Z" fill="#f3f1ea" filter="url(#lift)"/>
  ${line('M240 140L230 470M410 138L420 470', '#dcd8cc', 3)}<ellipse cx="230" cy="352" rx="74" ry="26" fill="#4b2f10" opacity=".8" filter="url(#soft)"/>
  <g filter="url(#lift)"><rect x="140" y="274" width="520" height="36" rx="18" fill="url(#alloy)"/>
    <rect x="620" y="266" width="70" height="52" rx="10" fill="#f28a1d"/><circle cx="730" cy="292" r="44" fill="none" stroke="#f28a1d" stroke-width="22"/></g>
  <rect x="140" y="274" width="200" height="36" rx="18" fill="#24160a" opacity=".94"/>${line('M162 283H316', '#c79a4a', 3, 0.7)}
  <circle cx="214" cy="294" r="6" fill="#050403"/><circle cx="366" cy="294" r="6" fill="#39414a"/></g>`;
