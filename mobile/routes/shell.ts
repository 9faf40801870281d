import { HomeScreen } from '../component/common/home/HomeScreen';
import { ChangePasswordScreen } from '../component/common/profile/ChangePasswordScreen';
import { DeleteDataScreen } from '../component/common/profile/DeleteDataScreen';
import { PrivacyScreen } from '../component/common/profile/PrivacyScreen';
import { ProfileScreen } from '../component/common/profile/ProfileScreen';
import type { RouteEntry } from './route';

export const shellRoutes = {
  Home: { screen: HomeScreen, who: 'useApp' },
  Profile: { screen: ProfileScreen, who: 'useApp' },
  Privacy: { screen: PrivacyScreen, who: 'useApp' },
  ChangePassword: { screen: ChangePasswordScreen, who: 'useApp' },
  DeleteData: { screen: DeleteDataScreen, who: 'useApp' },
} satisfies Record<string, RouteEntry>;
