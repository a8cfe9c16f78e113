import { dateLabel, phoneDate } from '@apricate/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '@/components/Rows';
import { countLabel } from '@/lib/format';
import type { RestorePreview } from '@/stores/backup';

const LISTS = [
  { part: 'sessions', icon: Sun, title: 'Sessions' },
  { part: 'vitaminD', icon: Sparkles, title: 'Vitamin D entries' },
  { part: 'places', icon: MapPin, title: 'Saved places' },
  { part: 'scans', icon: ScanFace, title: 'Scans, without photos' },
] as const;

/** What a backup holds, and how much of it is new to this phone. */
export function Contents({ backup, additions }: RestorePreview): ReactNode {
  const unreadable = Object.keys(backup.unreadable).length;
  return (
    <RowGroup title="In this backup">
      <Row icon={Clock} title="Exported" value={dateLabel(phoneDate(backup.exportedAt), 'd MMM yyyy')} />
      {LISTS.filter(({ part }) => backup[part].length > 0).map(({ part, ...row }) => {
        const added = additions[part].length;
        const held = backup[part].length - added;
        const note = held > 0 ? `${countLabel(held)} already on this phone` : undefined;
        return <Row key={part} {...row} value={`${countLabel(added)} new`} note={note} />;
      })}
      {backup.plan && (
        <Row
          icon={CalendarDays}
          title="Plan"
          value={additions.plan ? '1 new' : '0 new'}
          note={additions.plan ? undefined : 'The plan on this phone stays'}
        />
      )}
      {unreadable > 0 && (
        <Row
          icon={HardDrive}
          title="Damaged records"
          value={countLabel(unreadable)}
          note="They stay in the file"
        />
      )}
    </RowGroup>
  );
}
