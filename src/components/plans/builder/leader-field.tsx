import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipSelect } from '@/components/ui/chip-select';
import { TextField } from '@/components/ui/text-field';
import { isTeamCoach } from '@/domain/teams/roles';
import { useMembers } from '@/hooks/teams/use-members';

interface NameProps {
  value: string;
  onChange: (name: string) => void;
}

function CoachChips({ teamId, value, onChange }: NameProps & { teamId: string }): ReactElement {
  const { data: members = [] } = useMembers(teamId);
  const names = new Set(members.filter(isTeamCoach).map(({ displayName }) => displayName));
  return (
    <ChipSelect
      label="Team coaches"
      isLabelHidden
      options={[...names].map((name) => ({ value: name, label: name }))}
      value={value}
      onChange={(name) => onChange(name === value ? '' : name)}
    />
  );
}

interface LeaderFieldProps extends NameProps {
  /** This team's coaches are offered. Any other name can be typed. */
  teamId: string | undefined;
  error: string | undefined;
}

export function LeaderField({ teamId, value, onChange, error }: LeaderFieldProps): ReactElement {
  return (
    <View>
      <TextField
        label="Led by"
        placeholder="Coach’s name"
        autoCapitalize="words"
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
        error={error}
      />
      {teamId ? <CoachChips teamId={teamId} value={value} onChange={onChange} /> : null}
    </View>
  );
}
