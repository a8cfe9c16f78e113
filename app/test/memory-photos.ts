/** The photos port in memory. `files` holds them by id, and `picker` is what the person does when asked. */
export function memoryPhotos() {
  const files = new Map();
  const photos = {
    files,
    picker: async () => 'picked',
    async pick(_source, id) {
      const outcome = await photos.picker();
      if (outcome === 'picked') files.set(id, new Blob([id], { type: 'image/jpeg' }));
      return outcome;
    },
    uri: async (id) => (files.has(id) ? `memory:${id}` : null),
    read: async (id) => files.get(id) ?? null,
    remove: async (id) => void files.delete(id),
    clear: async () => files.clear(),
  };
  return photos;
}
