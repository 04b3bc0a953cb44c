import type { ReactElement } from 'react';

import { Jersey } from '@/components/roster/jersey';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { TEAM_ROLE_LABELS } from '@/constants/teams';
import type { Accent } from '@/constants/theme';
import type { Membership } from '@/contracts/api.gen';
import { useIsNarrowForText } from '@/hooks/use-is-narrow-for-text';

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
  // With large text, the name takes the whole width, so that a long surname fits on a line.
  const isTextOnly = useIsNarrowForText();
  const picture =
    isPlayer || jerseyNumber !== null ? (
      <Jersey jerseyNumber={jerseyNumber} accent={accent} />
    ) : (
      <Avatar name={displayName} />
    );
  return (
    <ListRow
      leading={!isTextOnly && picture}
      trailing={isTextOnly ? null : undefined}
      title={displayName}
      subtitle={[!isPlayer && roleLabel, isTextOnly && numberLabel, isCurrentUser && 'You']
        .filter(Boolean)
        .join(' · ')}
      accessibilityLabel={[displayName, roleLabel, numberLabel, isCurrentUser && 'You']
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    />
  );
}
