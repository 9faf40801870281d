import type { TraceStart } from '@runut/domain/evidence/trace';
import { readSerial } from '@runut/domain/label/serial';
import { useTranslation } from 'react-i18next';
import type { Params } from '../../../routes/params';
import { Screen } from '../../ui/Screen';
import { TraceSearch } from './TraceSearch';
import { TraceView } from './TraceView';

function startOf({ orchardId, lotId, shipmentId }: Params['Trace']): TraceStart | undefined {
  if (orchardId) return { kind: 'orchard', id: orchardId };
  if (lotId) return { kind: 'lot', id: lotId };
  return shipmentId ? { kind: 'shipment', id: shipmentId } : undefined;
}

export function TraceScreen({ text = '', ...record }: Params['Trace']) {
  const { t } = useTranslation();
  const start = startOf(record);
  return (
    <Screen title={t('trace.title')}>
      {start ? <TraceView {...start} /> : <TraceSearch initial={readSerial(text) ?? text} />}
    </Screen>
  );
}
