import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { openShipment } from '../support/packer';
import { readPdf } from '../support/pdf';
import { keep, photosShown, scrollTo, shoot } from './album';

/** Gives the address in the QR code of the label that it exports. */
export async function shootPacker(phone) {
  await phone.tab('Shipments');
  await shoot(phone, 'shipments', 'SZLU');

  await openShipment(phone, 'OTPU6330989');
  await shoot(phone, 'shipment-returned', 'Nomor segel');
  await phone.tap('Edit');
  await scrollTo(phone.heading('Lots'));
  await shoot(phone, 'shipment-form', 'Net weight');
  await phone.tap('Choose lots');
  await shoot(phone, 'lot-picker', 'chosen');
  await phone.page.reload();

  await openShipment(phone, 'CSQU3054383');
  await photosShown(phone, 3);
  await shoot(phone, 'shipment', 'Passed QC');
  await phone.tap('Labels');
  await shoot(phone, 'labels', 'Serials issued');
  const download = phone.page.waitForEvent('download', { timeout: 90_000 });
  await phone.tap('Export PDF');
  const pdf = await readPdf(await readFile(await (await download).path()), [1]);
  const { data, width, height } = pdf.pages[0].image;
  await keep('label', sharp(data, { raw: { width, height, channels: 4 } }));
  return pdf.pages[0].qr;
}
