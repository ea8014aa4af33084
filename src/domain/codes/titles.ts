export const CODE_TITLES: Partial<Record<string, string>> = {
  P0171: 'Mixture too lean, bank 1',
};
