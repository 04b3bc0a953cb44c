import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { TEAM_ROLE_LABELS } from '@/constants/teams';
import type { Accent } from '@/constants/theme';
import type { Membership } from '@/contracts/api.gen';

interface MemberRowProps {
  member: Membership;
  isCurrentUser?: boolean;
  accent?: Accent;
  onPress?: () => void;
}

export function MemberRow({
  member,
  isCurrentUser,
  accent,
  onPress,
}: MemberRowProps): ReactElement {
  const roleLabel = TEAM_ROLE_LABELS[member.role];
  return (
    <ListRow
      leading={<Avatar name={member.displayName} accent={accent} />}
      title={member.displayName}
      subtitle={isCurrentUser ? `${roleLabel} · You` : roleLabel}
      value={member.jerseyNumber === null ? undefined : `#${member.jerseyNumber}`}
      onPress={onPress}
    />
  );
}
