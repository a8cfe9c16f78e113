import type { Files } from '@/ports';

export interface MemoryFiles extends Files {
  /** The file last shared, which is also the one that the picker gives. Null is a cancelled pick. */
  content: string | null;
}

export function createMemoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    content: null,
    share: async (_name, json) => void (files.content = json),
    pick: async () => (files.content === null ? null : new Blob([files.content])),
    clear: async () => void (files.content = null),
  };
  return files;
}
