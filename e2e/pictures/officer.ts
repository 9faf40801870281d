import { row } from '../support/grower';
import { openShipment } from '../support/packer';
import { shoot } from './album';

export async function shootOfficer(phone, verifyUrl) {
  await shoot(phone, 'home-officer', 'Review shipments');
  await phone.set({ cameraPermission: 'granted', qrText: verifyUrl });
  await phone.tab('Scan');
  await phone.page.frameLocator('iframe').getByText('Kebun Lembah Hijau').waitFor();
  await shoot(phone, 'scan', 'Trace this box');
  await phone.set({ qrText: '' });
  await phone.tap('Back');

  await openShipment(phone, 'TEMU9157344');
  await shoot(phone, 'review', 'findings in');
  await phone.tap('Pass');
  await shoot(phone, 'review-pass', 'A pass is final');
  await phone.page.reload();

  await phone.tab('Orchards');
  await row(phone, 'Kebun Lembah Hijau').click();
  await phone.tap('Place hold');
  await shoot(phone, 'hold', 'Containers are held whole');
  await phone.tap('Back');
  await phone.tap('Trace');
  await shoot(phone, 'trace', 'Traced from orchard');
}
