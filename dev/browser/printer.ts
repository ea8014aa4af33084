import type { Printer } from '../../src/services/printer';
import { hostUrl } from './hostUrl';

export const browserPrinter: Printer = {
  async toPdf(html) {
    const response = await fetch(`${hostUrl()}/print`, { method: 'POST', body: html });
    if (!response.ok) throw new Error(await response.text());
    return URL.createObjectURL(await response.blob());
  },
  preview: async (uri) => void window.open(uri),
};
