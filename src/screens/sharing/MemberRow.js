import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { changeMemberRole, inviteMember, removeMember } from '../../services/sharing';
import { ROLE_TEXTS, SHARING_ERROR_MESSAGES } from './sharingTexts';

const ROLE_CHANGES = {
  viewer: { role: 'editor', label: 'Make editor', icon: Pencil },
  editor: { role: 'viewer', label: 'Make viewer', icon: Eye },
};

const AVATAR_TONES = { owner: 'primary', editor: 'info', viewer: 'neutral' };

function MemberActions({ member, name, ...sheetProps }) {
  const account = useAccount();
  const isPending = member.status === 'pending';
  const { role, ...roleChange } = ROLE_CHANGES[member.role];
  const options = { errorMessages: SHARING_ERROR_MESSAGES };

  const changeRole = useAction(() => changeMemberRole(account, member, role), options);

  const resend = useAction(async () => {
    const invitation = { email: member.invitedEmail, role: member.role };
    await inviteMember(account, member.vehicleId, invitation);
    showToast('Invitation sent again.');
  }, options);

  const remove = useAction(async () => {
    const isConfirmed =
      isPending ||
      (await askConfirmation({
        title: `Remove ${name}?`,
        message: 'The vehicle leaves their Garage. The records that they added stay.',
        confirmLabel: 'Remove',
      }));
    if (!isConfirmed) return;
    await removeMember(account, member);
    showToast(isPending ? 'Invitation cancelled.' : `${name} no longer has access.`);
  }, options);

  return (
    <ActionSheet
      {...sheetProps}
      title={name}
      actions={[
        { ...roleChange, subtitle: ROLE_TEXTS[role].description, onPress: changeRole.run },
        isPending && { label: 'Send the invitation again', icon: Send, onPress: resend.run },
        {
          label: isPending ? 'Cancel the invitation' : 'Remove access',
          icon: UserMinus,
          isDestructive: true,
          onPress: remove.run,
        },
      ]}
    />
  );
}

export function MemberRow({ member, canManage, hasDivider }) {
  const { userId } = useAccount();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isPending = member.status === 'pending';
  const isEditable = canManage && member.role !== 'owner';
  const name = member.name ?? member.invitedEmail;
  const detail = isPending ? 'Waiting for them to sign in' : member.invitedEmail;
  return (
    <>
      <ListRow
        leading={
          isPending ? (
            <IconTile icon={Mail} tone="warning" />
          ) : (
            <Avatar name={name} tone={AVATAR_TONES[member.role]} />
          )
        }
        title={member.userId === userId ? `${name} (you)` : name}
        subtitle={[ROLE_TEXTS[member.role].label, detail].filter(Boolean).join('\n')}
        hasDivider={hasDivider}
        onPress={isEditable ? () => setIsMenuOpen(true) : undefined}
      />
      {isEditable ? (
        <MemberActions
          member={member}
          name={name}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      ) : null}
    </>
  );
}
