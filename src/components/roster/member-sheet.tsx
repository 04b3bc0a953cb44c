import { useState, type ReactElement } from 'react';

import { MemberForm } from '@/components/roster/member-form';
import { Button } from '@/components/ui/button';
import { FormSheet } from '@/components/ui/form-sheet';
import { MutationConfirmSheet } from '@/components/ui/mutation-confirm-sheet';
import type { Membership } from '@/contracts/api.gen';
import { formatDate } from '@/domain/format-time';
import { useRemoveMember } from '@/hooks/roster/use-member-mutations';

interface MemberSheetProps {
  member: Membership;
  isOpen: boolean;
  onClose: () => void;
}

/** What the owner can do with a member. */
export function MemberSheet({ member, isOpen, onClose }: MemberSheetProps): ReactElement {
  const removeMember = useRemoveMember();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const sharedItemsNote =
    member.role === 'staff' ? ' The team keeps a copy of everything they shared with it.' : '';

  function confirmRemoval(): void {
    onClose();
    setIsConfirmingRemoval(true);
  }

  return (
    <>
      <FormSheet
        isOpen={isOpen}
        onClose={onClose}
        title={member.displayName}
        subtitle={`Joined ${formatDate(member.joinedAt)}`}
      >
        <MemberForm key={member.userId} member={member} onSaved={onClose} />
        {member.role !== 'owner' && (
          <Button
            label="Remove from team"
            icon="person-remove-outline"
            variant="destructiveGhost"
            size="compact"
            onPress={confirmRemoval}
          />
        )}
      </FormSheet>
      <MutationConfirmSheet
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
        title={`Remove ${member.displayName}?`}
        message={`They lose access at once, and no code lets them back in until you allow it in Team settings.${sharedItemsNote}`}
        confirmLabel="Remove"
        mutation={removeMember}
        variables={member}
      />
    </>
  );
}
