import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Rows';
import { countLabel } from '@/lib/format';
import { useStores } from '@/stores/hooks';
import { SET_ASIDE } from '@/stores/records';
import { useExport } from './useExport';

function SetAsideNotice(): ReactNode {
  const { records } = useStores();
  // Another screen may have met a damaged record since Settings was last in view.
  useIsFocused();
  const count = records.keys(SET_ASIDE).length;
  if (count === 0) return null;
  return (
    <Notice
      icon={HardDrive}
      title={`${countLabel(count)} ${count === 1 ? 'record' : 'records'} could not be read`}
      text="Nothing was deleted. Damaged records are kept aside and go into your backups. The rest of your data is fine."
    />
  );
}

/** The backup's part of Settings. */
export function BackupRows(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <>
      <RowGroup title="Your data">
        <Row
          icon={Share}
          title="Export a backup"
          note="Your history is only on this phone"
          onPress={useExport()}
        />
        <Row icon={ArchiveRestore} title="Restore a backup" onPress={() => navigate('Restore')} />
      </RowGroup>
      <SetAsideNotice />
    </>
  );
}
