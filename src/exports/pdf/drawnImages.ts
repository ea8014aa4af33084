import type { PDFDict, PDFObject, PDFPage } from '@cantoo/pdf-lib';

/** In points, from the page's bottom left corner. */
export type Box = [left: number, bottom: number, right: number, top: number];

interface DrawnImage {
  /** In pixels. */
  width: number;
  height: number;
  box: Box;
}

type Matrix = [number, number, number, number, number, number];
const UNMOVED: Matrix = [1, 0, 0, 1, 0, 0];

/** The operators that move or draw an image. Strings are matched only to be passed over. */
const OPERATORS = /\((?:\\[\s\S]|[^\\)])*\)|(?:^|\s)(q|Q|cm|Do)(?=[\s/]|$)/g;
const LONGEST_OPERANDS = 160;

function matrixOf(operands: unknown[]): Matrix {
  return operands.slice(-UNMOVED.length).map(Number) as Matrix;
}

function times([a, b, c, d, e, f]: Matrix, [g, h, i, j, k, l]: Matrix): Matrix {
  const turned = (x: number, y: number): [number, number] => [x * g + y * i, x * h + y * j];
  const [x, y] = turned(e, f);
  return [...turned(a, b), ...turned(c, d), x + k, y + l];
}

/** An image fills the unit square. */
function boxOf([a, b, c, d, x, y]: Matrix): Box {
  const [farX, farY] = [x + a + c, y + b + d];
  return [Math.min(x, farX), Math.min(y, farY), Math.max(x, farX), Math.max(y, farY)];
}

/** Follows a page's drawing commands, into its groups too, to see where each image lands. */
export async function drawnImages({ node, doc: { context } }: PDFPage): Promise<DrawnImage[]> {
  const lib = await import('@cantoo/pdf-lib');
  const entry = (dict: PDFObject | undefined, key: string): PDFObject | undefined =>
    dict instanceof lib.PDFDict ? dict.lookup(lib.PDFName.of(key)) : undefined;
  const listed = (value: PDFObject | undefined): (PDFObject | undefined)[] =>
    value instanceof lib.PDFArray ? value.asArray().map((each) => context.lookup(each)) : [value];
  const commandsOf = (stream: PDFObject | undefined): string =>
    stream instanceof lib.PDFRawStream
      ? new TextDecoder().decode(lib.decodePDFRawStream(stream).decode())
      : '';
  const images: DrawnImage[] = [];

  function draw(object: PDFObject | undefined, resources: PDFObject | undefined, at: Matrix): void {
    if (!(object instanceof lib.PDFRawStream)) return;
    const dict: PDFDict = object.dict;
    if (entry(dict, 'Subtype') === lib.PDFName.of('Image')) {
      const [width, height] = [Number(entry(dict, 'Width')), Number(entry(dict, 'Height'))];
      images.push({ width, height, box: boxOf(at) });
    } else {
      const own = entry(dict, 'Matrix');
      const inside = times(own ? matrixOf(listed(own)) : UNMOVED, at);
      follow(object, entry(dict, 'Resources') ?? resources, inside);
    }
  }

  function follow(
    contents: PDFObject | undefined,
    resources: PDFObject | undefined,
    start: Matrix,
  ): void {
    const objects = entry(resources, 'XObject');
    if (!objects) return;
    const commands = listed(contents).map(commandsOf).join('\n');
    const before = (end: number): string[] =>
      commands.slice(Math.max(0, end - LONGEST_OPERANDS), end).match(/[^\s/]+/g) ?? [];
    const saved: Matrix[] = [];
    let at = start;
    for (const { 1: operator, index } of commands.matchAll(OPERATORS)) {
      if (operator === 'q') saved.push(at);
      if (operator === 'Q') at = saved.pop() ?? start;
      if (operator === 'cm') at = times(matrixOf(before(index)), at);
      if (operator === 'Do') draw(entry(objects, before(index).at(-1) ?? ''), resources, at);
    }
  }

  follow(node.Contents(), node.Resources(), UNMOVED);
  return images;
}
