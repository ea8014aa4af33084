export const files = {
  shareFull: 'Share full report',
  failed: 'The file was not made',
};
