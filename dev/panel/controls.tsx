import type { ReactNode } from 'react';
import { setConditions, useConditions, type Conditions } from '../conditions';

type NamesOf<Value> = {
  [Name in keyof Conditions]: Conditions[Name] extends Value ? Name : never;
}[keyof Conditions];

const INPUT = 'w-40 rounded-lg border border-outline bg-white px-2 py-1';

const Labelled = ({ label, children }: { label: string; children: ReactNode }) => (
  <label className="flex items-center justify-between gap-3">
    {label}
    {children}
  </label>
);

export const Group = ({ title, children }: { title: string; children: ReactNode }) => (
  <section className="flex flex-col gap-1.5">
    <h2 className="font-semibold text-plum">{title}</h2>
    {children}
  </section>
);

interface ChoiceProps<Name extends NamesOf<string>> {
  name: Name;
  label: string;
  options: Record<Conditions[Name], string>;
}

export function Choice<Name extends NamesOf<string>>({ name, label, options }: ChoiceProps<Name>) {
  return (
    <Labelled label={label}>
      <select
        className={INPUT}
        value={useConditions()[name]}
        onChange={({ target }) => setConditions({ [name]: target.value })}
      >
        {Object.entries<string>(options).map(([value, words]) => (
          <option key={value} value={value}>
            {words}
          </option>
        ))}
      </select>
    </Labelled>
  );
}

export const Amount = ({ name, label }: { name: NamesOf<number>; label: string }) => (
  <Labelled label={label}>
    <input
      type="number"
      step="any"
      required
      className={INPUT}
      defaultValue={useConditions()[name]}
      onChange={({ target }) => {
        if (target.validity.valid) setConditions({ [name]: target.valueAsNumber });
      }}
    />
  </Labelled>
);

export const Words = ({
  name,
  label,
  example,
}: {
  name: NamesOf<string>;
  label: string;
  example: string;
}) => (
  <Labelled label={label}>
    <input
      className={INPUT}
      placeholder={example}
      value={useConditions()[name]}
      onChange={({ target }) => setConditions({ [name]: target.value })}
    />
  </Labelled>
);

export const Switch = ({ name, label }: { name: NamesOf<boolean>; label: string }) => (
  <Labelled label={label}>
    <input
      type="checkbox"
      className="h-5 w-5 accent-plum"
      checked={useConditions()[name]}
      onChange={({ target }) => setConditions({ [name]: target.checked })}
    />
  </Labelled>
);
