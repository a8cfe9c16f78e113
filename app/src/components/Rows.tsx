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

export function Row({ title, note, icon, value, danger, onPress, control }: RowProps): ReactNode {
  const layout = 'min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-4';
  const content = (
    <>
      {icon && <Icon of={icon} color={danger ? 'danger-soft-foreground' : 'foreground'} />}
      <ListGroup.ItemContent>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <ListGroup.ItemTitle className={cn('shrink', danger && 'text-danger-soft-foreground')}>
            {title}
          </ListGroup.ItemTitle>
          {value !== undefined && <Text className="shrink text-muted tabular-nums">{value}</Text>}
        </View>
        {note ? <ListGroup.ItemDescription>{note}</ListGroup.ItemDescription> : null}
      </ListGroup.ItemContent>
    </>
  );
  return (
    <View className="flex-row items-center gap-3 pr-4">
      {onPress ? (
        <Tappable className={layout} onPress={() => void onPress()}>
          {content}
          {!control && <Icon of={ChevronRight} color="muted" />}
        </Tappable>
      ) : (
        <View
          accessible
          role="group"
          aria-label={[title, value, note].filter(Boolean).join(': ')}
          className={layout}
        >
          {content}
        </View>
      )}
      {control}
    </View>
  );
}

type SwitchRowProps = Pick<RowProps, 'title' | 'note' | 'icon'> & Choice<boolean>;

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const control = (
    <Switch aria-label={row.title} hitSlop={14} isSelected={value} onSelectedChange={onChange} />
  );
  return <Row {...row} control={control} />;
}
