import { row } from '../support/grower';
import { openShipment } from '../support/packer';
import { shoot } from './album';

export async function shootOfficer(phone) {
  await shoot(phone, 'home-officer', 'Review shipments');
  await phone.tap(/Holds in force/);
  await shoot(phone, 'holds', 'Kutu putih');
  await phone.tap('Back');
  await phone.set({ cameraPermission: 'granted' });
  await phone.tab('Scan');
  await shoot(phone, 'scan', 'Point the camera');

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
