import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { TYPOGRAPHY } from '@/constants/theme';
import { joinFormSchema } from '@/domain/teams/team-forms';
import { useJoinTeam } from '@/hooks/teams/use-join-team';
import { getErrorMessage } from '@/services/api/error-messages';
import type { RootScreenProps } from '@/types/routes';

const MAX_CODE_FONT_SCALE = 1.4;

export function JoinTeamScreen({ navigation, route }: RootScreenProps<'JoinTeam'>): ReactElement {
  const joinTeam = useJoinTeam();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinFormSchema),
    values: { code: route.params?.code ?? '' },
  });
  const submit = handleSubmit(({ code }) =>
    joinTeam.mutate(code, {
      onSuccess(result) {
        if ('id' in result) navigation.popTo('Team', { teamId: result.id, screen: 'Hub' });
      },
      onError: (error) => setError('code', { message: getErrorMessage(error) }),
    }),
  );

  if (joinTeam.data && !('id' in joinTeam.data)) {
    return (
      <Screen title="Join a team" onBack={navigation.goBack}>
        <EmptyView
          icon="hourglass-outline"
          title="Request sent"
          message={`${joinTeam.data.teamName} will appear among your teams once a coach approves you.`}
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Join a team"
      subtitle="Enter the code from your coach"
      onBack={navigation.goBack}
      footer={<Button label="Join team" isBusy={joinTeam.isPending} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        hint="Your coach finds it on the team’s Hub. Upper or lower case both work."
        autoFocus={!route.params?.code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="join"
        onSubmitEditing={() => void submit()}
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={styles.code}
      />
      <RowGroup title="What you get">
        <ListRow icon="calendar-outline" title="Calendar" subtitle="Practices and games" />
        <ListRow icon="chatbubbles-outline" title="Chat" subtitle="One thread for the whole team" />
        <ListRow icon="albums-outline" title="Library" subtitle="Drills, plans and video" />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 72,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
