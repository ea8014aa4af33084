import { bothSides, closeUp, flipped, label, line, repeat, rust, type Scene } from './svg';

const SEAM = '#243a4d';

const trees = (fill: string, top: number, shift: number): Scene =>
  repeat(15, (index) => {
    const lift = Math.sin(index * 1.9 + shift) * 22;
    return `<circle cx="${index * 60 - shift * 9}" cy="${top + lift}" r="${52 - lift / 2}" fill="${fill}"/>`;
  });

const FORECOURT = `<rect width="800" height="340" fill="url(#sky)"/>
  <g fill="#fff" opacity=".75" filter="url(#soft)"><ellipse cx="170" cy="92" rx="110" ry="15"/>
    <ellipse cx="620" cy="136" rx="130" ry="13"/></g>
  <g filter="url(#haze)">${trees('#c3d3c4', 262, 0)}${trees('#a3bba3', 300, 3)}</g>
  <rect y="312" width="800" height="52" fill="#e6dfd2"/><rect y="308" width="800" height="7" fill="#f5f0e6"/>
  <rect y="362" width="800" height="238" fill="url(#asphalt)"/>
  ${bothSides(line('M146 514L70 600', '#f4f1e8', 7, 0.7))}`;

const shadow = (width: number, y: number): Scene =>
  `<ellipse cx="400" cy="${y}" rx="${width}" ry="15" opacity=".62" filter="url(#soft)"/>`;

const wheel = (x: number): Scene => `<g transform="translate(${x} 378)">
  <circle r="54" fill="#15181b"/><circle r="46" fill="none" stroke="#2a2f34" stroke-width="2"/>
  <circle r="38" fill="#1c2024" stroke="#ccd3d9" stroke-width="3"/><circle r="26" fill="#59616a"/>
  ${repeat(5, (index) => `<path d="M-6-5L-11-36L-5-38L0-16L5-38L11-36L6-5Z" fill="#dde2e7" transform="rotate(${index * 72 + x})"/>`)}
  <circle r="11" fill="url(#alloy)"/><circle r="4.5" fill="#39414a"/></g>`;

const SIDE = `${shadow(360, 428)}<path d="M110 310H680V404H110Z" fill="#0d1013"/>
  <path fill="url(#paint)" stroke="${SEAM}" d="M60 398C52 390 50 372 51 352C52 336 58 324 72 317C110 299 175 286 240 279
    C282 250 322 226 368 219C420 212 490 213 540 222C590 232 640 254 680 266C700 268 724 267 742 265
    C746 275 744 290 745 304C752 320 754 345 750 366C748 380 738 388 722 390L654 396A62 62 0 1 0 537 401
    H243A62 62 0 1 0 127 401Z"/>
  <path d="M240 279C280 251 316 229 352 222C318 238 286 260 258 281Z M566 229C606 239 644 255 672 265L652 266C626 252 598 239 566 229Z" fill="url(#glass)"/>
  <path d="M272 284C305 256 338 234 376 229C424 223 486 224 530 232C566 239 596 252 618 264C606 272 590 274 570 275Z" fill="url(#glass)" stroke="#e3e9ee" stroke-width="2.5"/>
  <path d="M372 231L338 281H366L398 228Z M482 228L456 278H470L496 229Z" fill="#fff" opacity=".13"/>
  <path d="M428 227H444L436 278H416Z M546 237L553 239L560 274H552Z" fill="#0d1216"/>
  <path d="M256 372C350 368 450 358 526 344L528 368C440 382 340 385 254 385Z" fill="#1e3548" opacity=".3"/>
  ${line('M150 307C300 296 520 288 700 281', '#e6f1fa', 2.5, 0.65)}${line('M256 387H526', '#a9c3d8', 2, 0.6)}
  ${line('M119 362A68 68 0 0 1 251 362M529 362A68 68 0 0 1 661 362', '#b9cfe0', 2, 0.5)}
  ${line('M266 288C256 320 256 360 264 391H506C516 340 556 312 574 277M426 281C420 320 418 356 420 391M132 318L140 334M652 340L700 312', SEAM, 1.4)}
  ${repeat(2, (index) => `<rect x="${376 + index * 142}" y="${303 - index * 7}" width="32" height="8" rx="4" fill="#aec6d9" stroke="${SEAM}"/>`)}
  <path d="M292 287C288 272 298 266 316 268C324 272 322 286 314 289Z" fill="url(#paint)" stroke="${SEAM}"/>
  <path d="M58 334C76 320 110 312 140 311C126 328 98 338 56 343Z" fill="#eaf4fb" stroke="#1a2530" stroke-width="2"/>
  <circle cx="88" cy="328" r="5" fill="#6d8496"/><path d="M120 316L136 313L124 323Z" fill="#f2a33c"/>
  <path d="M684 288L744 282L745 305L712 305Z" fill="#b3202a" stroke="#45090e" stroke-width="1.5"/>${line('M702 292L740 289', '#ff9d98', 2)}
  <path d="M53 364L94 368L104 388H58Z M690 378L749 366C748 380 738 388 722 390L672 395Z" fill="#141a20"/>
  ${wheel(185)}${wheel(595)}`;

const END = `${FORECOURT}${shadow(250, 478)}
  ${bothSides(`<rect x="186" y="390" width="62" height="92" rx="16" fill="#15181b"/>
    <path d="M222 262L176 264C160 260 160 238 176 236C204 232 214 244 222 262Z" fill="url(#paint)" stroke="${SEAM}"/>`)}
  <path fill="url(#paint)" stroke="${SEAM}" d="M196 448C176 430 176 350 184 316C190 290 206 274 222 262C238 222 256 180 282 160
    C330 146 470 146 518 160C544 180 562 222 578 262C594 274 610 290 616 316C624 350 624 430 604 448Z"/>
  <path d="M240 256C252 222 268 190 290 172C340 162 460 162 510 172C532 190 548 222 560 256C470 246 330 246 240 256Z" fill="url(#glass)"/>
  <path d="M372 165L312 250H364L424 165Z" fill="#fff" opacity=".1"/>`;

const plate = (y: number): Scene =>
  `<rect x="358" y="${y}" width="84" height="38" rx="4" fill="#f7f7f2" stroke="#39414a"/>${label('SAMPLE', 400, y + 26, 18, '#23395b')}`;

export const front = `${END}
  ${bothSides(`${line('M246 264C262 286 280 304 300 318', '#e6f1fa', 2, 0.6)}${line('M222 266C222 288 230 302 244 312', SEAM, 1.4)}
    <path d="M190 310C230 312 276 322 306 336L298 354C256 354 214 346 194 336Z" fill="#eaf4fb" stroke="#141a20" stroke-width="3"/>
    <circle cx="226" cy="330" r="10" fill="#5d7486"/><circle cx="262" cy="338" r="8" fill="#8fa5b5"/>
    <path d="M196 384L262 394L278 430H206Z" fill="#141a20"/><circle cx="230" cy="411" r="9" fill="#dfe9f0"/>`)}
  <path d="M290 326C350 320 450 320 510 326L488 370H312Z M296 396H504L520 438H280Z" fill="#141a20"/>
  ${line('M312 350H488M318 361H482M300 412H500M296 425H504', '#3b444d', 2.5)}${line('M300 334C360 330 440 330 500 334', '#cfd7de', 6)}${plate(384)}`;

export const rear = `${END}${line('M236 276C330 264 470 264 564 276', '#e6f1fa', 3, 0.7)}
  ${line('M246 268L278 370H522L554 268', SEAM, 1.4)}${line('M186 378C300 388 500 388 614 378', '#b9cfe0', 2, 0.6)}
  ${bothSides(`<path d="M188 312C196 290 216 280 262 282L276 296L228 300L226 316L312 320L322 340C270 342 216 340 188 334Z" fill="#b3202a" stroke="#45090e" stroke-width="2"/>
    ${line('M254 289C214 288 204 304 206 326L300 331', '#ff9d98', 3)}<rect x="200" y="420" width="44" height="8" rx="4" fill="#8f1820"/>`)}
  <path d="M270 426H530L548 450H252Z" fill="#141a20"/>${plate(322)}
  ${line('M214 394Q252 396 292 406M222 400Q250 401 276 408M232 391L270 396', '#f3f6f8', 1.1, 0.9)}${line('M240 397L268 401', '#161b20', 1)}`;

export const leftSide = `${FORECOURT}${SIDE}${rust(484, 396, 22, 4)}`;

export const rightSide = `${FORECOURT}${flipped(`${SIDE}<g filter="url(#haze)">
  <ellipse cx="474" cy="325" rx="15" ry="8" fill="#1d3447" opacity=".75"/>
  <path d="M458 330Q476 344 493 327Q476 334 458 330Z" fill="#eaf4fc"/></g>`)}`;

export const doorDent = closeUp(rightSide, 326, 316, 3.6, -3);
export const bumperScratch = closeUp(rear, 272, 372, 3.6, 2);
export const rockerRust = closeUp(leftSide, 500, 384, 5, -2);

export function paintGauge(microns: number): Scene {
  return `${closeUp(leftSide, 190, 320, 3.4)}<g transform="translate(590 228) rotate(-12)" filter="url(#lift)">
    <rect x="-16" width="32" height="44" rx="6" fill="url(#alloy)"/>
    <rect x="-84" y="36" width="168" height="300" rx="30" fill="#f2b21d"/><rect x="-70" y="52" width="140" height="268" rx="20" fill="url(#plastic)"/>
    <rect x="-58" y="70" width="116" height="104" rx="8" fill="#cfe0cc"/>${label(String(microns), 0, 130, 54, '#1c2a1e')}${label('µm', 0, 160, 22, '#1c2a1e')}
    <circle cy="228" r="24" fill="#f2b21d"/></g>`;
}
