import { EDITOR_SCREEN_OPTIONS } from '../../constants/screenOptions';
import { ConsentScreen } from '../assistant/ConsentScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { InvitationCodeScreen } from './InvitationCodeScreen';
import { NameEditorScreen } from './NameEditorScreen';

export const settingsRoutes = [
  { name: 'Paywall', component: PaywallScreen, options: EDITOR_SCREEN_OPTIONS },
  { name: 'AssistantConsent', component: ConsentScreen, options: EDITOR_SCREEN_OPTIONS },
  { name: 'NameEditor', component: NameEditorScreen, options: EDITOR_SCREEN_OPTIONS },
  { name: 'InvitationCode', component: InvitationCodeScreen, options: EDITOR_SCREEN_OPTIONS },
];
