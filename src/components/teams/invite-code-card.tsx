import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import type { Team } from '@/contracts/api.gen';
import { useInviteSharing } from '@/hooks/teams/use-invite-sharing';

const MAX_CODE_FONT_SCALE = 1.2;

interface InviteCodeCardProps {
  team: Team;
  code: string;
  title?: string;
  description: string;
  /** A button beside the description. */
  action?: ReactElement;
}

export function InviteCodeCard({
  team,
  code,
  title,
  description,
  action,
}: InviteCodeCardProps): ReactElement {
  const { color, tint } = useTheme().sportAccents[team.sport];
  const { copyCode, shareCode } = useInviteSharing(team.name, code);
  return (
    <Card>
      {title ? (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      ) : null}
      <View style={[styles.codeBox, { backgroundColor: tint }]}>
        <AppText
          // Spaced, so that a screen reader spells the code.
          aria-label={`Invite code ${[...code].join(' ')}`}
          selectable
          variant="display"
          align="center"
          maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
          style={[styles.code, { color }]}
        >
          {code}
        </AppText>
      </View>
      <View style={styles.descriptionRow}>
        <AppText variant="small" color="textSecondary" style={styles.description}>
          {description}
        </AppText>
        {action}
      </View>
      <View style={styles.actions}>
        <Button
          label="Copy"
          icon="copy-outline"
          variant="secondary"
          size="compact"
          onPress={copyCode}
          style={styles.action}
        />
        <Button
          label="Share"
          icon="share-outline"
          size="compact"
          onPress={shareCode}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeBox: { paddingVertical: SPACING.md, borderRadius: RADIUS.control },
  code: { letterSpacing: 6 },
  descriptionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  description: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
