import type { Inspector } from './inspector';

/** A wide PNG, clear but for its lettering. */
export async function clearLogo({ page }: Inspector, words = 'SAMPLE') {
  const uri = await page.evaluate((text) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2000, height: 1000 });
    const pen = canvas.getContext('2d')!;
    Object.assign(pen, { fillStyle: 'teal', font: '700 420px sans-serif', textAlign: 'center' });
    pen.fillText(text, 1000, 650);
    return canvas.toDataURL();
  }, words);
  return Buffer.from(uri.split(',')[1], 'base64');
}

export async function pickLogo(app: Inspector, buffer: Buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap(/^(Add|Replace) logo/),
  ]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}
