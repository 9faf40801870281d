import { Problem } from '@runut/domain/problem/problem';
import { ApiError } from '../../services/api/api-error';
import { entriesOf } from '../../services/database/outbox';

/** The fields whose every value is used once. */
export const MARKED = {
  orchards: ['name', 'ownerName'],
  lots: ['notes', 'estWeightKg'],
  packingHouses: ['name', 'contactName'],
  shipments: ['buyerName', 'destPort'],
};

/** Whether an outbox entry carries what a claim asked for. */
export const carries = (entry, { id, action, field, value }) =>
  entry.recordId === id && (field ? entry.body[field] === value : entry.action === action);

/**
 * What users asked for and were told, kept apart from the app. A claim is `saved`, `refused`, or
 * `unknown` if the app died first. It is waived when its user knowingly gave it up.
 */
export function createLedger(firstIds, note) {
  const claims = [];
  const answers = [];
  const ids = [...firstIds];
  const seen = new Set();
  let marks = 1000;

  const waive = (isGivenUp) => claims.filter(isGivenUp).forEach((claim) => (claim.isWaived = true));

  /** A deletion gives up all before it, an edit its field's last value, any step a refused step. */
  const replaces = (later, earlier) =>
    earlier.phone === later.phone &&
    earlier.number < later.number &&
    (later.action === 'delete'
      ? [earlier.id, earlier.lotId].includes(later.id)
      : earlier.id === later.id &&
        (earlier.action === 'edit' ? earlier.field === later.field : earlier.action !== 'create'));

  async function outcomeOf(claim, session, saving) {
    try {
      await saving;
      return 'saved';
    } catch (error) {
      if (error.message === 'The app is dead') return 'unknown';
      if (!(error instanceof Problem || error instanceof ApiError)) throw error;
      if (error instanceof Problem) return 'refused';
      // A refused correction stays in the queue with the work that it corrects.
      return entriesOf(session.db, claim.id).then(
        (entries) => (entries.some((entry) => carries(entry, claim)) ? 'saved' : 'refused'),
        () => 'unknown',
      );
    }
  }

  return {
    claims,
    waive,
    ageOf: (id) => ids.indexOf(id),
    mark: (field) => (field === 'estWeightKg' ? (marks += 1) : `M${(marks += 1)}`),
    saw: (phone, value) => seen.add(`${phone.name} ${value}`),
    hasSeen: (phone, value) => seen.has(`${phone.name} ${value}`),
    allAnswered: () => Promise.all(answers),

    claim(phone, what, saving) {
      const claim = { ...what, phone, number: claims.length };
      claims.push(claim);
      if (claim.action === 'create') ids.push(claim.id);
      claim.text = `${phone.name} ${claim.action} ${claim.kind} #${ids.indexOf(claim.id)} ${claim.value ?? ''}`;
      answers.push(
        outcomeOf(claim, phone.session, saving).then((outcome) => {
          claim.outcome = outcome;
          note(`  ${claim.text}: ${outcome}`);
          // The user has moved on from a refused step, even if the next one is refused too.
          waive(
            (earlier) =>
              replaces(claim, earlier) &&
              (outcome !== 'refused' ||
                (earlier.id === claim.id && !['create', 'edit'].includes(earlier.action))),
          );
        }),
      );
    },
  };
}
