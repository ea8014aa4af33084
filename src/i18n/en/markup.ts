export const markup = {
  subtitle: 'The original is kept',
  canvas_zero: 'Photo with no marks',
  canvas_one: 'Photo with {{count}} mark',
  canvas_other: 'Photo with {{count}} marks',
  hint: {
    empty: 'Drag on the photo to draw.',
    marked: 'Drag to draw. Tap a mark to change it.',
    selected: 'Drag a handle to resize, or the line to move.',
    original: 'Marks are hidden, not removed.',
  },
  shapeLabel: 'Shape',
  shape: { arrow: 'Arrow', circle: 'Circle' },
  colorLabel: 'Color',
  color: { amber: 'Amber', red: 'Red', white: 'White' },
  original: 'Original',
  remove: 'Erase the selected mark',
};
