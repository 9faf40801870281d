import { HoldFormScreen } from '../component/quarantine/holds/HoldFormScreen';
import { HoldsScreen } from '../component/quarantine/holds/HoldsScreen';
import { TraceScreen } from '../component/quarantine/trace/TraceScreen';
import type { RouteEntry } from './route';

export const evidenceRoutes = {
  Trace: { screen: TraceScreen, who: 'inspect' },
  Holds: { screen: HoldsScreen, who: 'useApp' },
  HoldForm: { screen: HoldFormScreen, who: 'inspect' },
} satisfies Record<string, RouteEntry>;
