import { useThemeColor } from 'heroui-native/hooks';
import { ListGroup } from 'heroui-native/list-group';
import { Separator } from 'heroui-native/separator';
import { Switch } from 'heroui-native/switch';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { Choice } from './Segmented';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text variant="label" role="heading" className="px-4">
          {title}
        </Text>
      )}
      <ListGroup className="p-0">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Separator className="mx-4 h-px" />}
            {row}
          </Fragment>
        ))}
      </ListGroup>
    </View>
  );
}

interface RowProps {
  title: string;
  note?: string;
  icon?: LucideIcon;
  /** Shown on the right, or under the title when there is no room. */
  value?: string;
  danger?: boolean;
  onPress?: () => unknown;
  /** A control of its own at the end of the row, in place of the chevron. */
  control?: ReactNode;
}

const ROW = 'min-h-14 flex-row items-center gap-3 py-3 pl-4';

function RowContent({ title, note, icon, value, danger }: RowProps): ReactNode {
  return (
    <>
      {icon && <Icon of={icon} color={danger ? 'danger-soft-foreground' : 'foreground'} />}
      <ListGroup.ItemContent>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <ListGroup.ItemTitle
            className={cn('max-w-full font-medium', danger && 'text-danger-soft-foreground')}
          >
            {title}
          </ListGroup.ItemTitle>
          {value !== undefined && <Text className="max-w-full text-muted tabular-nums">{value}</Text>}
        </View>
        {note ? <ListGroup.ItemDescription>{note}</ListGroup.ItemDescription> : null}
      </ListGroup.ItemContent>
    </>
  );
}

export function Row({ onPress, control, ...row }: RowProps): ReactNode {
  const spoken = [row.title, row.value, row.note].filter(Boolean).join(': ');
  return (
    <View className="flex-row items-center gap-3 pr-4">
      {onPress ? (
        <Tappable className={cn(ROW, 'flex-1')} onPress={() => void onPress()}>
          <RowContent {...row} />
          {!control && <Icon of={ChevronRight} color="muted" />}
        </Tappable>
      ) : (
        <View accessible role="group" aria-label={spoken} className={cn(ROW, 'flex-1')}>
          <RowContent {...row} />
        </View>
      )}
      {control && <View className="py-2">{control}</View>}
    </View>
  );
}

type SwitchRowProps = Pick<RowProps, 'title' | 'note' | 'icon'> & Choice<boolean>;

/** The whole row is the switch, since the drawn one is small for a wet thumb. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const track = useThemeColor(['field-border', 'accent']);
  return (
    <Tappable role="switch" aria-checked={value} className={cn(ROW, 'pr-4')} onPress={() => onChange(!value)}>
      <RowContent {...row} />
      <View aria-hidden className="pointer-events-none">
        <Switch
          role="none"
          tabIndex={-1}
          isSelected={value}
          animation={{ backgroundColor: { value: track } }}
        >
          <Switch.Thumb animation={{ backgroundColor: { value: ['white', 'white'] } }} />
        </Switch>
      </View>
    </Tappable>
  );
}
