import { useState } from 'react';
import { useSession } from '../../../app/context';
import type { Session } from '../../../services/session/session';
import { useRefusalQuery } from '../../../store/records';

/**
 * The record that a form adds or changes. A new one has its id from the start, so a second Save adds
 * nothing. An old one stays as it was opened, so what a pull changes is not taken for the user's edit.
 */
export function useOpenedRecord<Item extends { id: string }, Fields>(
  record: Item | undefined,
  add: (session: Session, id: string, fields: Fields) => Promise<void>,
  change: (session: Session, opened: Item, fields: NoInfer<Fields>) => Promise<void>,
) {
  const session = useSession();
  const [opened] = useState(record);
  const [id] = useState(() => opened?.id ?? session.random.uuid());
  const save = (fields: Fields) =>
    opened ? change(session, opened, fields) : add(session, id, fields);
  const { data: refused } = useRefusalQuery(id, { skip: !opened });
  return { opened, id, save, refusal: refused?.failure };
}
