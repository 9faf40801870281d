import type { Api } from '@runut/mobile/services/api/api';
import { unreachable } from '@runut/mobile/services/api/api-error';
import type { Network } from '@runut/mobile/services/device/network';
import { readConditions, watchConditions } from '../conditions';

/** The real network reports, overruled by the panel's offline switch. */
export const switchableNetwork = (real: Network): Network => ({
  isInFront: real.isInFront,
  watch(listener) {
    let { offline } = readConditions();
    const stopReal = real.watch((seemsOnline) => listener(seemsOnline && !offline));
    const stopSwitch = watchConditions(() => {
      if (offline === readConditions().offline) return;
      offline = !offline;
      listener(!offline);
    });
    return () => {
      stopReal();
      stopSwitch();
    };
  },
});

/** The real server, out of reach while the panel's offline switch is on. */
export const switchableApi = (real: Api): Api =>
  Object.fromEntries(
    Object.entries(real).map(([name, call]: [string, (...args: unknown[]) => unknown]) => [
      name,
      (...args: unknown[]) =>
        readConditions().offline ? Promise.reject(unreachable()) : call(...args),
    ]),
  ) as unknown as Api;
