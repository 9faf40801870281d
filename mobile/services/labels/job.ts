import type { Device } from '../device/device';
import type { Session } from '../session/session';
import { withSerials } from './issue';
import { labelParts, partCount, type LabelOrder, type Part, type Watcher } from './parts';

export type Outlet = 'export' | 'print';
export type Wish = 'next' | 'again';

interface Listener extends Watcher {
  /** Ends when the user asks for the part after this one. The system's dialogs do not say when they close. */
  afterPart(part: Part): Promise<Wish>;
}

/** Gets the serials, then hands the order to the share sheet or the print dialog, part by part. */
export async function sendLabels(
  session: Pick<Session, 'api' | 'db'>,
  device: Pick<Device, 'files' | 'printer' | 'readFace' | 'share'>,
  { outlet, ...order }: LabelOrder & { outlet: Outlet },
  listener: Listener,
): Promise<void> {
  const shipment = await withSerials(session, order.shipment, order.boxesPerLabel);

  // Another app may still be reading a PDF after its dialog has gone, so it stays until the next job.
  const folder = device.files.folder('cache', 'labels');
  for (const { name } of await folder.list()) await folder.remove(name);

  const nextPart = labelParts(device, { ...order, shipment }, listener);
  for (let part = await nextPart(); part; part = await nextPart()) {
    const name = `labels-${shipment.containerNo}-${part.boxFrom}-${part.boxTo}.pdf`;
    await folder.adopt(part.uri, name);
    const uri = await folder.uriOf(name);
    do {
      if (listener.signal.aborted) return;
      if (outlet === 'print') await device.printer.print(uri);
      else await device.share({ uri, name, mimeType: 'application/pdf' });
    } while (partCount(order) > 1 && (await listener.afterPart(part)) === 'again');
  }
}
