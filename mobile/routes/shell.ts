import { HomeScreen } from '../component/common/home/HomeScreen';
import { ProfileScreen } from '../component/common/profile/ProfileScreen';
import type { RouteEntry } from './route';

export const shellRoutes = {
  Home: { screen: HomeScreen, who: 'useApp' },
  Profile: { screen: ProfileScreen, who: 'useApp' },
} satisfies Record<string, RouteEntry>;
