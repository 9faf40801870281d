import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../../services/failure';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface Query<Data> {
  data?: Data | null;
  error?: Partial<Failure>;
  refetch(): unknown;
}

interface Props<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** A query's data, or in its place the loading, failed or missing state. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data === undefined) return <Skeleton />;
  if (query.data === null)
    return <EmptyState icon="file-hidden" title={t('common.gone')} hint={t('common.goneHint')} />;
  return children(query.data);
}
