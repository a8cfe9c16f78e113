import type { Files } from '@/ports';

/** A download in place of the share sheet, and the browser's own file dialog. */
export const files: Files = {
  async share(name, json) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
  // A browser keeps no copy.
  clear: async () => {},
};
