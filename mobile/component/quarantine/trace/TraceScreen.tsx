import { readSerial } from '@runut/domain/label/serial';
import { useTranslation } from 'react-i18next';
import type { Params } from '../../../routes/params';
import { Screen } from '../../ui/Screen';
import { TraceSearch } from './TraceSearch';
import { TraceView } from './TraceView';

export function TraceScreen({ start, text = '' }: Params['Trace']) {
  const { t } = useTranslation();
  return (
    <Screen title={t('trace.title')}>
      {start ? <TraceView {...start} /> : <TraceSearch initial={readSerial(text) ?? text} />}
    </Screen>
  );
}
