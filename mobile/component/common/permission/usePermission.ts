import { useEffect, useState } from 'react';
import { useDevice } from '../../../app/context';
import type { Capability, PermissionState } from '../../../services/device/permissions';
import { watchAppState } from '../../ui/app-state';

/** A permission's state, undefined until it is known. Call `request` only from a `Disclosure`. */
export function usePermission(capability: Capability) {
  const { permissions } = useDevice();
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    // Android lets an app ask again after a first refusal. That must not bring the disclosure straight back.
    const check = () =>
      void permissions
        .check(capability)
        .then((now) => setState((was) => (was === 'denied' && now === 'unasked' ? was : now)));
    check();
    return watchAppState(check);
  }, [permissions, capability]);

  return {
    state,
    request: () => void permissions.request(capability).then(setState, () => setState('denied')),
  };
}
