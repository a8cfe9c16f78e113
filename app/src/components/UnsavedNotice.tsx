import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/stores/hooks';
import { Notice } from './Notice';

/** Shows while something that goes on in memory could not be written to the phone. */
export function UnsavedNotice(): ReactNode {
  const { records } = useStores();
  if (!useStore(records.unsaved, (unsaved) => Object.keys(unsaved).length > 0)) return null;
  return (
    <Notice
      icon={HardDrive}
      tone="danger"
      title="Your latest changes are not saved"
      text="Your phone could not store them. Keep Apricate open and free up some space."
      action={{ label: 'Try again', onPress: records.retryUnsaved }}
    />
  );
}
