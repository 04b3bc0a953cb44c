import { useState, type ReactElement } from 'react';

import { EditProfileForm } from '@/components/account/edit-profile-form';
import { ProfileCard } from '@/components/account/profile-card';
import { SignOutButton } from '@/components/account/sign-out-button';
import { FormSheet } from '@/components/ui/form-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { DownloadsRow, VideoStorageRow } from '@/components/video/storage-rows';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import type { TabScreenProps } from '@/types/routes';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const user = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen title="Profile" action={<SignOutButton />}>
      <ProfileCard onEdit={() => setIsEditing(true)} />
      <RowGroup title="Storage">
        {user.role === 'coach' && <VideoStorageRow onPress={() => navigation.navigate('Videos')} />}
        <DownloadsRow onPress={() => navigation.navigate('Downloads')} />
      </RowGroup>
      <RowGroup title="Safety and support">
        <ListRow
          icon="ban-outline"
          title="Blocked people"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon="people-outline"
          title="Community rules"
          onPress={() => navigation.navigate('Policy', { policyId: 'community-rules' })}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Your data"
          onPress={() => navigation.navigate('Policy', { policyId: 'privacy' })}
        />
        <ListRow
          icon="help-buoy-outline"
          title="Support"
          onPress={() => navigation.navigate('Support')}
        />
      </RowGroup>
      <RowGroup title="Account">
        <ListRow
          icon="key-outline"
          title="Passkeys"
          subtitle="How you sign in"
          onPress={() => navigation.navigate('Passkeys')}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <FormSheet isOpen={isEditing} onClose={() => setIsEditing(false)} title="Edit profile">
        <EditProfileForm onSaved={() => setIsEditing(false)} />
      </FormSheet>
    </Screen>
  );
}
