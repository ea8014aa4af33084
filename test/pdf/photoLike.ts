import { chromium, type Page } from '@playwright/test';
import { chromiumPath, QUIET_FLAGS } from '../../dev/host/chromium';
import { drawLogo } from '../../dev/sample/pictures/logo';

interface PhotoLike {
  width: number;
  height: number;
  /** JPEGs by their long edge. */
  copies: Record<number, Buffer>;
}

const SHAPES = [
  { width: 800, height: 600 },
  { width: 800, height: 600 },
  { width: 600, height: 800 },
];

/** From a smooth panel to gravel and rust, each with twice the detail of the one before. */
const BLOBS = [100, 200, 400, 800, 1600, 3200, 6400, 12800, 25600];

/** Runs in the page. Overlapping blobs of every size, under a sensor's grain. */
function paint({
  width,
  height,
  hue,
  blobs,
}: Record<'width' | 'height' | 'hue' | 'blobs', number>) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d')!;
  let seed = hue + 1;
  for (let blob = 0; blob < blobs; blob++) {
    const [x, y, tint, light] = [0, 0, 0, 0].map(
      () => (seed = (seed * 48271) % 2147483647) / 2147483647,
    ) as [number, number, number, number];
    pen.fillStyle = `hsl(${hue + tint * 50} 22% ${25 + light * 50}%)`;
    pen.beginPath();
    pen.arc(x * width, y * height, 2 + 1000 / (blob + 1), 0, 2 * Math.PI);
    pen.fill();
  }
  const picture = pen.getImageData(0, 0, width, height);
  const { data } = picture;
  for (let pixel = 0; pixel < data.length; pixel += 4) {
    const grain = ((seed = (seed * 48271) % 2147483647) % 17) - 8;
    for (let channel = 0; channel < 3; channel++) data[pixel + channel] += grain;
  }
  pen.putImageData(picture, 0, 0);
  const small = document.createElement('canvas');
  Object.assign(small, { width: width * 0.6, height: height * 0.6 });
  small.getContext('2d')!.drawImage(canvas, 0, 0, small.width, small.height);
  return { 800: canvas.toDataURL('image/jpeg', 0.7), 480: small.toDataURL('image/jpeg', 0.6) };
}

function drawPhotos(page: Page): Promise<PhotoLike[]> {
  const bytesOf = (uri: string) => Buffer.from(uri.slice(uri.indexOf(',')), 'base64');
  return Promise.all(
    BLOBS.map(async (blobs, index) => {
      const shape = SHAPES[index % SHAPES.length];
      const uris = await page.evaluate(paint, { ...shape, blobs, hue: 190 + index * 130 });
      return { ...shape, copies: { 800: bytesOf(uris[800]), 480: bytesOf(uris[480]) } };
    }),
  );
}

async function draw() {
  const browser = await chromium.launch({ executablePath: chromiumPath(), args: QUIET_FLAGS });
  try {
    const page = await browser.newPage();
    return { photos: await drawPhotos(page), logo: await page.evaluate(drawLogo) };
  } finally {
    await browser.close();
  }
}

let drawn: ReturnType<typeof draw> | undefined;

export async function sampleLogo() {
  return (await (drawn ??= draw())).logo;
}

/** Each has bytes of its own, in a JPEG comment, so that no printer can store two as one. */
export async function photoLike(index: number): Promise<PhotoLike> {
  const { copies, ...size } = (await (drawn ??= draw())).photos[index % BLOBS.length]!;
  const comment = Buffer.from([0xff, 0xfe, 0, 4, index >> 8, index & 0xff]);
  const own = Object.entries(copies).map(([edge, jpeg]) => {
    const afterHeader = 4 + jpeg.readUInt16BE(4);
    return [
      edge,
      Buffer.concat([jpeg.subarray(0, afterHeader), comment, jpeg.subarray(afterHeader)]),
    ];
  });
  return { ...size, copies: Object.fromEntries(own) };
}
