import { documentName, DOCUMENTS, type DocumentKind } from '@runut/domain/evidence/documents';
import type { TraceMatch } from '@runut/domain/evidence/trace';
import { useDevice, useSession } from '../../../app/context';
import { useAction } from '../../ui/feedback/useAction';

export type Subject = Pick<TraceMatch, 'kind' | 'id' | 'name'>;

/** Fetches a document from the server and opens the share sheet for it. */
export function useShareDocument(kind: DocumentKind, subject: Subject) {
  const { api } = useSession();
  const { files, share } = useDevice();
  return useAction(async () => {
    const folder = files.folder('cache', 'exports');
    const name = documentName(kind, subject.name);
    await folder.write(name, await api.downloadDocument(kind, subject));
    await share({ uri: await folder.uriOf(name), name, mimeType: DOCUMENTS[kind].mediaType });
  });
}
