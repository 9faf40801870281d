import { addOrchard, addShipment } from '@runut/server/test/records';
import { beforeEach, describe, expect, test } from 'vitest';
import { readClash, resolveClash } from '../../services/records/clash';
import { changeOrchard } from '../../services/records/orchards';
import { discardItem, retryItem } from '../../services/records/queue';
import { changeShipment, decideShipment, submitShipment } from '../../services/records/shipments';
import { isWrite, loseReply } from '../support/faults';
import { usePhonesOnServer } from '../support/phones';

const { server, openPhone } = usePhonesOnServer();
let team, phone;

describe('two edits of one orchard', () => {
  let orchard;
  beforeEach(async () => {
    team = await server.team();
    orchard = await addOrchard(team.grower);
    phone = await openPhone(team.grower);
  });

  const elsewhere = (edit) => team.grower.must('PATCH', `/orchards/${orchard.id}`, edit);
  const here = async (edit) =>
    changeOrchard(phone.session, await phone.find('orchards', orchard.id), edit);
  const clash = async () => readClash(phone.session.db, (await phone.queue())[0].seq);
  async function onServer() {
    await phone.sync();
    return team.grower.must('GET', `/orchards/${orchard.id}`);
  }

  test('both survive when they change different fields', async () => {
    await elsewhere({ areaHa: 7 });
    await here({ name: 'Mine' });
    expect(await phone.find('orchards', orchard.id)).toMatchObject({
      name: 'Mine',
      areaHa: 7,
      syncState: 'synced',
    });
  });

  test('the user chooses, field by field, when they change the same', async () => {
    await elsewhere({ name: 'Theirs', areaHa: 7, ownerIdNo: '1' });
    await here({ name: 'Mine', areaHa: 9, ownerIdNo: '1', ownerName: 'Dewi' });
    const shown = await clash();
    expect(shown).toMatchObject({
      fields: ['name', 'areaHa'],
      mine: { name: 'Mine' },
      theirs: { name: 'Theirs' },
    });
    await resolveClash(phone.session, shown, { name: 'mine', areaHa: 'theirs' });
    expect(await onServer()).toMatchObject({ name: 'Mine', areaHa: 7, ownerName: 'Dewi' });
  });

  test('a choice does not overwrite a still newer value', async () => {
    await elsewhere({ name: 'Theirs' });
    await here({ name: 'Mine' });
    const shown = await clash();
    await elsewhere({ name: 'Newer' });
    await resolveClash(phone.session, shown, { name: 'mine' });
    expect((await onServer()).name).toBe('Newer');
    expect((await clash()).theirs.name).toBe('Newer');
  });

  test('a place clashes and is sent as a whole', async () => {
    await elsewhere({ lng: 121 });
    await here({ lat: -1, accuracyM: orchard.accuracyM, locationSource: 'gps' });
    await resolveClash(phone.session, await clash(), { lat: 'mine' });
    expect(await onServer()).toMatchObject({
      lat: -1,
      lng: orchard.lng,
      accuracyM: 8,
      locationSource: 'gps',
    });
  });

  test('an edit whose reply was lost does not clash with one made on top of it', async () => {
    phone.server.next(isWrite, loseReply);
    await here({ name: 'Mine' });
    await elsewhere({ name: 'Later' });
    phone.server.next(isWrite, loseReply);
    await phone.sync();
    expect([(await onServer()).name, await phone.queue()]).toEqual(['Later', []]);
  });

  test('an edit does not clash with the user’s own discarded one', async () => {
    await phone.setOnline(false);
    await here({ name: 'First' });
    await here({ name: 'Second' });
    await discardItem(phone.session, (await phone.queue())[0]);
    await phone.setOnline(true);
    expect((await onServer()).name).toBe('Second');
  });
});

describe('a queued submit or decision', () => {
  beforeEach(async () => void (team = await server.team()));

  test('is pending until it is accepted, and follows the user’s own edits', async () => {
    const draft = await addShipment(team);
    phone = await openPhone(team.packer);
    await phone.setOnline(false);
    await changeShipment(phone.session, draft, { destPort: 'Nansha' });
    await submitShipment(phone.session, await phone.find('shipments', draft.id));
    expect(await phone.all('shipments')).toMatchObject([
      { qcStatus: 'draft', pendingStatus: 'submitted' },
    ]);
    await phone.setOnline(true);
    expect(await phone.all('shipments')).toMatchObject([
      { qcStatus: 'submitted', syncState: 'synced' },
    ]);
  });

  test('does not submit a shipment that was changed elsewhere', async () => {
    const draft = await addShipment(team);
    phone = await openPhone(team.packer);
    await team.packer.must('PATCH', `/shipments/${draft.id}`, { destPort: 'Nansha' });
    await expect(submitShipment(phone.session, draft)).rejects.toMatchObject({
      failure: { code: 'stale_version' },
    });
    expect(await phone.all('shipments')).toMatchObject([{ qcStatus: 'draft', destPort: 'Nansha' }]);
  });

  test('never applies to a version or to findings that the officer did not see', async () => {
    const [changed, flagged] = [
      await addShipment(team, 'submitted'),
      await addShipment(team, 'submitted'),
    ];
    phone = await openPhone(team.officer);
    await phone.setOnline(false);
    await decideShipment(phone.session, changed, { qcStatus: 'failed', qcReason: 'Mealybugs' });
    await decideShipment(phone.session, flagged, { qcStatus: 'passed' });
    await team.officer.must('POST', `/shipments/${changed.id}/qc`, { qcStatus: 'returned' });
    await team.packer.must('POST', `/shipments/${changed.id}/submit`);
    await phone.setOnline(true);
    for (const item of await phone.queue()) await retryItem(phone.session, item);
    expect(await phone.states()).toEqual(['stale_version', 'findings_changed']);
    expect(await phone.find('shipments', changed.id)).not.toHaveProperty('pendingStatus');
  });
});
