import { addDemoData } from '@runut/dev/demo/index';
import { CAST } from '@runut/dev/demo/logins';
import { signIn } from '../console/fixtures';
import { test } from '../support/fixtures';
import { phoneOn } from '../support/phone';
import { shoot, strip } from './album';
import { shootGrower } from './grower';
import { shootOfficer } from './officer';
import { shootPacker } from './packer';

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 };

test('the pictures in the docs', async ({ server, openPhone, page }) => {
  await addDemoData(server.context, server.url);

  async function as(login, takePictures) {
    const phone = await openPhone({ user: login, password: login.password }, PHONE);
    const result = await takePictures(phone);
    await phone.page.close();
    return result;
  }

  await as(CAST.siti, shootGrower);
  const verifyUrl = await as(CAST.packer, shootPacker);
  await as(CAST.officer, (phone) => shootOfficer(phone, verifyUrl));
  await strip('overview', ['home-operator', 'lot', 'review', 'labels', 'trace']);

  await page.setViewportSize(PHONE.viewport);
  await page.goto(verifyUrl);
  await shoot(phoneOn(page), 'verify', 'Kebun Lembah Hijau');

  await page.setViewportSize({ width: 1280, height: 760 });
  await page.goto(`${server.url}/admin`);
  await signIn(page, CAST.sysadmin.email, CAST.sysadmin.password);
  await shoot(phoneOn(page), 'console', CAST.siti.fullName);
});
