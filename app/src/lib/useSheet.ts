import { useState } from 'react';

/** A function that opens a sheet, and the props to spread on it. */
export function useSheet(): [show: () => void, control: { open: boolean; onClose: () => void }] {
  const [open, setOpen] = useState(false);
  return [() => setOpen(true), { open, onClose: () => setOpen(false) }];
}
