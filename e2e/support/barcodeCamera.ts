import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { rerunFixtures } from '../crawl/rerun';
import { launchOptions } from './browser';
import { test as base } from './test';

type Format = 'Code39' | 'Code128' | 'DataMatrix' | 'QRCode';

const [WIDTH, HEIGHT] = [640, 480];
const [INK, PAPER, NO_COLOUR] = [20, 220, 128];
const VIDEO = join(tmpdir(), `treadmark-barcode-${process.pid}.y4m`);

const writer = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(writer).buffer } });

/** Chromium's camera plays this one frame from the next time that it starts. */
async function holdUpBarcode(format: Format, text: string) {
  const { data, width, height } = (await writeBarcode(text, { format })).symbol;
  const isSquare = format === 'DataMatrix' || format === 'QRCode';
  const [across, down] = isSquare ? [5, 5] : [2, 120 / height];
  const frame = Buffer.alloc(WIDTH * HEIGHT * 1.5, NO_COLOUR);
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) {
    const x = Math.floor(((pixel % WIDTH) - WIDTH / 2) / across + width / 2);
    const y = Math.floor((Math.floor(pixel / WIDTH) - HEIGHT / 2) / down + height / 2);
    frame[pixel] = x >= 0 && x < width && data[y * width + x] === 0 ? INK : PAPER;
  }
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(VIDEO, Buffer.concat([Buffer.from(header), frame]));
}

/** A browser whose camera sees real barcodes. */
export const test = base.extend<{ holdUpBarcode: typeof holdUpBarcode }>({
  launchOptions: launchOptions(`--use-file-for-fake-video-capture=${VIDEO}`),
  holdUpBarcode: async ({ browserName: _ }, provide) => {
    rerunFixtures.holdUpBarcode = holdUpBarcode;
    await provide(holdUpBarcode);
    rmSync(VIDEO, { force: true });
  },
});
