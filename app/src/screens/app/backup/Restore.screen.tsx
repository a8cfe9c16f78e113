import { useMutation } from '@tanstack/react-query';
import { useToast } from 'heroui-native/toast';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { StateCard } from '@/components/StateCard';
import { DetailLayout } from '@/layouts/Detail.layout';
import { useAttempt } from '@/lib/useAttempt';
import { pickBackup, restoreBackup, type RestorePreview } from '@/stores/backup';
import { useStores } from '@/stores/hooks';
import { Contents } from './components/Contents';
import { ProfileChoice, type ProfileSource } from './components/ProfileChoice';

export function RestoreScreen(): ReactNode {
  const [stores, attempt, { toast }] = [useStores(), useAttempt(), useToast()];
  const [source, setSource] = useState<ProfileSource | null>(null);
  const pick = useMutation({
    networkMode: 'always',
    mutationFn: () => pickBackup(stores),
    onSuccess: () => setSource(null),
  });
  const restore = useMutation({
    networkMode: 'always',
    mutationFn: ({ backup }: RestorePreview) =>
      attempt(() => restoreBackup(stores, backup, source === 'backup'), 'Nothing was restored'),
    onSuccess: (restored) => restored && toast.show('Backup restored'),
  });
  const choose = { label: 'Choose another file', busy: pick.isPending, onPress: () => pick.mutate() };
  const preview = pick.data;

  if (!preview) {
    return (
      <DetailLayout title="Restore a backup">
        {pick.error ? (
          <View role="alert">
            <StateCard
              icon={TriangleAlert}
              tone="danger"
              title="Couldn't use that file"
              text={pick.error.message}
              action={choose}
            />
          </View>
        ) : (
          <StateCard
            icon={ArchiveRestore}
            title="Bring your history back"
            text="Choose a backup that you exported from Apricate. You see what it adds before anything changes."
            action={{ ...choose, label: 'Choose a file' }}
          />
        )}
      </DetailLayout>
    );
  }

  const { profile } = preview.additions;
  const hasNews = Object.values(preview.additions).flat().some(Boolean);
  const undecided = profile !== null && source === null;
  const footer = hasNews && (
    <PillButton
      label={undecided ? 'Choose a profile first' : 'Restore'}
      large
      disabled={undecided}
      busy={restore.isPending}
      onPress={() => restore.mutate(preview)}
    />
  );
  return (
    <DetailLayout title="Restore a backup" footer={footer}>
      {!hasNews && (
        <Notice
          icon={CircleCheck}
          tone="success"
          title="Nothing to add"
          text="This phone is up to date with that backup."
        />
      )}
      {profile && <ProfileChoice offered={profile} value={source} onChange={setSource} />}
      <Contents {...preview} />
      <PillButton variant="tertiary" {...choose} />
    </DetailLayout>
  );
}
