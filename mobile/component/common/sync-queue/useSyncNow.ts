import { useSession } from '../../../app/context';
import { useAction } from '../../ui/feedback/useAction';

export const useSyncNow = () => useAction(useSession().sync.now);
