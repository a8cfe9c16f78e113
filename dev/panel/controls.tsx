import type { ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ControlProps<T> {
  label: string;
  value: T;
  onChange: (value: T) => void;
}

export function Check({ label, value, onChange }: ControlProps<boolean>): ReactNode {
  return (
    <label>
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}

export function Select<T extends string>(
  props: ControlProps<T> & { options: readonly T[]; id?: string },
): ReactNode {
  const { label, value, options, onChange, id } = props;
  return (
    <label>
      {label}
      <select id={id} value={value} onChange={(event) => onChange(event.target.value as T)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
