import { NOTE_MAX_CHARS, noteSchema } from '@apricate/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSheet } from '@/lib/useSheet';

const resolver = zodResolver(z.object({ note: noteSchema }));

interface Props {
  note: string;
  /** Resolving to false keeps the sheet open with its draft. */
  onSave: (note: string) => Promise<boolean>;
}

export function NoteCard({ note, onSave }: Props): ReactNode {
  const [show, sheet] = useSheet();
  const { control, handleSubmit } = useForm({ resolver, mode: 'onChange', values: { note } });
  const submit = handleSubmit(async (draft) => (await onSave(draft.note.trim())) && sheet.onClose());
  return (
    <Card
      title="Note"
      note={note ? undefined : 'How did your skin feel?'}
      aside={<PillButton label="Edit note" icon={Pencil} iconOnly variant="tertiary" onPress={show} />}
    >
      {note !== '' && <Text selectable>{note}</Text>}
      <Sheet {...sheet} title="Edit note">
        <Field
          control={control}
          name="note"
          label="Note"
          hint={`Up to ${NOTE_MAX_CHARS} characters.`}
          multiline
        />
        <PillButton label="Save note" large onPress={submit} />
      </Sheet>
    </Card>
  );
}
