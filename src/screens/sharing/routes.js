import { EDITOR_SCREEN_OPTIONS } from '../../constants/screenOptions';
import { InviteScreen } from './InviteScreen';
import { ShareScreen } from './ShareScreen';
import { TransferScreen } from './TransferScreen';

export const sharingRoutes = [
  { name: 'Share', component: ShareScreen },
  { name: 'Invite', component: InviteScreen, options: EDITOR_SCREEN_OPTIONS },
  { name: 'Transfer', component: TransferScreen },
];
