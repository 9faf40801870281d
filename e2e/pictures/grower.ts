import { ALLOWED, recordLot, row, takePhoto } from '../support/grower';
import { photosShown, scrollTo, shoot } from './album';

export async function shootGrower(phone) {
  await shoot(phone, 'home-operator', 'This week');
  await phone.tap(/Passed$/);
  await phone.page.getByRole('radio', { name: 'All' }).click();
  await shoot(phone, 'deliveries', 'Where my lots went');
  await phone.tap('Back');

  await phone.tab('Orchards');
  await row(phone, 'Kebun Lembah Hijau').click();
  await phone.tap('Edit');
  await scrollTo(phone.button('Capture location'));
  await shoot(phone, 'orchard-form', 'Capture location');
  await phone.tap('Back');
  await phone.heading('Orchard').waitFor();
  await phone.tap('Back');

  await phone.set(ALLOWED);
  await phone.tab('Lots');
  await row(phone, '3 photos').click();
  await photosShown(phone, 3);
  await shoot(phone, 'lot', 'Weight balance');
  await phone.tap('Add photo');
  await shoot(phone, 'photo-capture', '±8 m');
  await phone.tap('Back');
  await phone.heading('Harvest lot').waitFor();
  await phone.tap('Back');

  // The phone stays offline, so this lot appears in nobody else's pictures.
  await phone.set({ offline: true });
  await phone.tab('Home');
  await recordLot(phone);
  await takePhoto(phone);
  await phone.tap('Back');
  await phone.tap(/See queue/);
  await shoot(phone, 'queue', 'Harvest photo');
}
