import { useQuery } from '@tanstack/react-query';
import { cn } from 'heroui-native/utils';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useStores } from '@/stores/hooks';

/** A scan's photo, or a plain tile for a scan without one. `className` gives the size and the corners. */
export function ScanPhoto({ id, className }: { id: string; className: string }): ReactNode {
  const { photos } = useStores().ports;
  const { data: uri, isPending } = useQuery({
    queryKey: ['photo', id],
    queryFn: () => photos.uri(id),
    staleTime: Infinity,
  });
  const missing = !uri && !isPending;
  return (
    <View
      accessible
      role="img"
      aria-label={missing ? 'No photo' : 'Your photo'}
      className={cn('items-center justify-center overflow-hidden bg-default', className)}
    >
      {uri ? <Image aria-hidden source={{ uri }} resizeMethod="resize" className="size-full" /> : null}
      {missing && <Icon of={ImageOff} color="muted" size={24} />}
    </View>
  );
}
