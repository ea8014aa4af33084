import type { Logo } from '../../../src/domain/settings/logo';

/** Initials in a hexagon. It uses nothing outside itself, so that tests can run it in a page. */
export function drawLogo(): Logo {
  const size = { width: 320, height: 320 };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, size.width, size.height);
  pen.fillStyle = '#0f766e';
  pen.fill(new Path2D('M160 8L292 84V236L160 312L28 236V84Z'));
  pen.fillStyle = 'white';
  pen.font = '700 128px Helvetica, Arial, sans-serif';
  pen.textAlign = 'center';
  pen.fillText('SA', 160, 205);
  return {
    base64: canvas.toDataURL('image/jpeg', 0.9).replace(/^.*,/, ''),
    width: size.width,
    height: size.height,
  };
}
