import { LabelsScreen } from '../component/packing/labels/LabelsScreen';
import { ScanScreen } from '../component/quarantine/scan/ScanScreen';
import { VerificationScreen } from '../component/quarantine/scan/VerificationScreen';
import type { RouteEntry } from './route';

export const labelsRoutes = {
  Labels: { screen: LabelsScreen, who: 'pack' },
  Scan: { screen: ScanScreen, who: 'inspect' },
  Verification: { screen: VerificationScreen, who: 'inspect' },
} satisfies Record<string, RouteEntry>;
