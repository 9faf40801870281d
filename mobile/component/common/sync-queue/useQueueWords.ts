import { spacedContainerNo } from '@runut/domain/shipment/container';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import type { Failure } from '../../../services/failure';
import type { QueueItem } from '../../../services/sync/queue';
import { EDIT_CLASH } from '../../../services/sync/send';
import { FILE_MISSING } from '../../../services/sync/upload';

/** Each field under the caption that its form gives it. A place goes by its first field. */
const CAPTIONS = {
  name: 'houses.name',
  gaccRegNo: 'orchards.gacc',
  commodity: 'orchards.commodity',
  areaHa: 'orchards.area',
  ownerName: 'orchards.ownerName',
  ownerIdNo: 'orchards.ownerIdNo',
  lat: 'place.title',
  regNo: 'houses.regNo',
  addressText: 'houses.address',
  contactName: 'houses.contactName',
  harvestDate: 'lots.harvestDate',
  estWeightKg: 'lots.weight',
  notes: 'lots.notes',
  packingHouseId: 'shipment.house',
  buyerName: 'shipment.buyerName',
  buyerCountry: 'shipment.buyerCountry',
  destPort: 'shipment.destPort',
  containerNo: 'shipment.containerNo',
  sealNo: 'shipment.sealNo',
  plannedShipDate: 'shipment.plannedShipDate',
  lots: 'loading.title',
} as const;

const hasCaption = (field: string): field is keyof typeof CAPTIONS => field in CAPTIONS;

type Named = Pick<QueueItem, 'kind' | 'action' | 'title'>;

export function useQueueWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    what: ({ kind, action }: Named): string =>
      action === 'submit' || action === 'decide'
        ? t(`queue.${action}`)
        : kind === 'photos'
          ? t(action === 'delete' ? 'queue.photos.delete' : 'queue.photos.create')
          : t(`queue.${kind}.${action}`),
    title: ({ kind, title }: Named) => (kind === 'shipments' ? spacedContainerNo(title) : title),
    fields: (fields: string[]) =>
      fields
        .filter(hasCaption)
        .map((field) => t(CAPTIONS[field]))
        .join(' · '),
    refusal(failure: Failure, { canOpen }: QueueItem): string {
      if (failure.code === EDIT_CLASH) return t(canOpen ? 'queue.why.clash' : 'queue.why.gone');
      if (failure.code === FILE_MISSING) return t('queue.why.fileMissing');
      if (failure.code === 'not_found') return t('queue.why.gone');
      const details = Object.values(failure.fields ?? {}).filter(
        ({ code }) => code !== failure.code,
      );
      return [failure, ...details].map(format.failure).join(' ');
    },
    syncFailure: (failure: Failure) =>
      failure.code === 'unavailable' ? t('sync.offline') : format.failure(failure),
  };
}
