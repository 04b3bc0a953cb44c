import type { ReactElement } from 'react';

import { Jersey } from '@/components/roster/jersey';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { TEAM_ROLE_LABELS } from '@/constants/teams';
import type { Accent } from '@/constants/theme';
import type { Membership } from '@/contracts/api.gen';

interface MemberRowProps {
  member: Membership;
  isCurrentUser: boolean;
  accent: Accent;
  onPress?: () => void;
}

/** A player's role is the title of their group, so only a coach's row names it. */
export function MemberRow({
  member,
  isCurrentUser,
  accent,
  onPress,
}: MemberRowProps): ReactElement {
  const { displayName, role, jerseyNumber } = member;
  const isPlayer = role === 'player';
  const roleLabel = TEAM_ROLE_LABELS[role];
  const numberLabel = jerseyNumber !== null && `#${jerseyNumber}`;
  return (
    <ListRow
      leading={
        isPlayer || jerseyNumber !== null ? (
          <Jersey jerseyNumber={jerseyNumber} accent={accent} />
        ) : (
          <Avatar name={displayName} />
        )
      }
      title={displayName}
      subtitle={[!isPlayer && roleLabel, isCurrentUser && 'You'].filter(Boolean).join(' · ')}
      accessibilityLabel={[displayName, roleLabel, numberLabel, isCurrentUser && 'You']
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    />
  );
}
