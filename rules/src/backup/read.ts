import { type Backup, backupHeadSchema, backupSchema } from './backup.schema';

const MAX_MB = 20;
const NOT_A_BACKUP = 'That file is not an Apricate backup. Look for one named apricate-backup.';
const TRY_ANOTHER = 'Export it again, or choose another backup.';

const PART_NAMES: Record<PropertyKey, string> = {
  profile: 'the profile',
  plan: 'the plan',
  places: 'place',
  sessions: 'session',
  vitaminD: 'vitamin D day',
  scans: 'scan',
};

/** A file whose size is known before it is read. */
export interface TextFile {
  size: number;
  text(): Promise<string>;
}

function parse(text: string): unknown {
  if (text === '') throw new Error('That file is empty. If it is in cloud storage, download it first.');
  try {
    return JSON.parse(text);
  } catch (cause) {
    const ours = /"app"\s*:\s*"apricate"/.test(text);
    throw new Error(ours ? `That backup is cut off or garbled. ${TRY_ANOTHER}` : NOT_A_BACKUP, { cause });
  }
}

/** "“spf” in session 12". */
function whereabouts([part = '', ...rest]: PropertyKey[]): string {
  if (rest.length === 0 || !PART_NAMES[part]) return `“${String(part)}”`;
  const record = typeof rest[0] === 'number' ? `${PART_NAMES[part]} ${rest[0] + 1}` : PART_NAMES[part];
  const field = rest.find((step) => typeof step === 'string');
  return field ? `“${field}” in ${record}` : record;
}

/** Reads a backup whole, or rejects with a message for the person that names the cause. */
export async function readBackup(file: TextFile, newestFormat: number): Promise<Backup> {
  if (file.size > MAX_MB * 1e6) throw new Error(`That file is over ${MAX_MB} MB, too large to be a backup.`);
  // Trimming also drops a byte order mark.
  const json = parse((await file.text()).trim());
  const head = backupHeadSchema.safeParse(json).data;
  if (!head) throw new Error(NOT_A_BACKUP);
  if (Number(head.format) > newestFormat) {
    throw new Error('That backup is from a newer version of Apricate. Update the app, then try again.');
  }
  const { data, error } = backupSchema.safeParse(json);
  if (data) return data;
  throw new Error(`That backup is damaged at ${whereabouts(error.issues[0]?.path ?? [])}. ${TRY_ANOTHER}`);
}
