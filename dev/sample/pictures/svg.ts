import type { Picture } from '../../../src/services/images';

/** SVG markup for a box of 800 by 600. */
export type Scene = string;

const SIZE = { width: 1600, height: 1200 };

export function repeat(count: number, draw: (index: number) => Scene): Scene {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function flipped(scene: Scene): Scene {
  return `<g transform="matrix(-1 0 0 1 800 0)">${scene}</g>`;
}

export function bothSides(leftHalf: Scene): Scene {
  return leftHalf + flipped(leftHalf);
}

/** Steps closer, with the point (x, y) in the middle. */
export function closeUp(scene: Scene, x: number, y: number, zoom: number, tilt = 0): Scene {
  return `<g transform="translate(400 300) rotate(${tilt}) scale(${zoom}) translate(${-x} ${-y})">${scene}</g>`;
}

export function label(text: string, x: number, y: number, size: number, fill: string): Scene {
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}" text-anchor="middle">${text}</text>`;
}

export function line(path: string, stroke: string, width: number, opacity = 1): Scene {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" opacity="${opacity}"/>`;
}

export function bolt(x: number, y: number, size = 1): Scene {
  return `<g transform="translate(${x} ${y}) scale(${size})"><circle r="11" cy="2" opacity=".35"/>
    <circle r="10" fill="#8b939b"/><path d="M-7 0L-3.5-6H3.5L7 0L3.5 6H-3.5Z" fill="#dde2e6"/></g>`;
}

export function hose(path: string, width: number): Scene {
  return `${line(path, '#07090b', width + 4)}${line(path, '#23282e', width)}
    <g transform="translate(${-width / 7} ${-width / 6})">${line(path, '#6a737d', width / 5, 0.55)}</g>`;
}

/** Scatters blotches by the golden angle, so that every load draws the same picture. */
export function rust(x: number, y: number, width: number, height: number): Scene {
  const shades = ['#6b3416', '#9a4f1f', '#bd6d2c', '#4a2512', '#86421a'];
  return repeat(110, (index) => {
    const reach = Math.sqrt(index / 110);
    const [dx, dy] = [Math.cos(index * 2.4) * width, Math.sin(index * 2.4) * height];
    const radius = height * (0.42 - 0.34 * reach) * (0.6 + (index % 7) / 8);
    return `<circle cx="${x + dx * reach}" cy="${y + dy * reach}" r="${radius}" fill="${shades[index % 5]}" opacity=".88"/>`;
  });
}

function fade(id: string, ...colors: string[]): Scene {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

const MATERIALS = [
  fade('sky', '#b9d6ee', '#e3edf3', '#fbf1e0'),
  fade('asphalt', '#b4b8bc', '#8b9096'),
  fade('paint', '#9db9cf', '#8aa9c2', '#5f83a1', '#4c6f8d', '#35526b'),
  fade('glass', '#4a6072', '#16212b'),
  fade('alloy', '#eef1f4', '#b4bcc4', '#7f8992'),
  fade('steel', '#8e979f', '#565f68'),
  fade('plastic', '#3b4148', '#1b1f24'),
  '<filter id="soft" x="-50%" y="-200%" width="200%" height="500%"><feGaussianBlur stdDeviation="7"/></filter>',
  '<filter id="haze" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="2"/></filter>',
  '<filter id="lift"><feDropShadow dy="7" stdDeviation="6" flood-opacity=".5"/></filter>',
].join('');

/** Turns a scene into a JPEG, such as the camera would hand over. */
export async function photograph(scene: Scene): Promise<Picture> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600" width="${SIZE.width}" height="${SIZE.height}"
      stroke-linecap="round" stroke-linejoin="round" font-family="Helvetica, Arial, sans-serif"
      font-weight="700"><defs>${MATERIALS}</defs>${scene}</svg>`,
  )}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), SIZE);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return { uri: canvas.toDataURL('image/jpeg', 0.9), ...SIZE };
}
