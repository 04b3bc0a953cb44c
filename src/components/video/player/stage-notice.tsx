import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Clip } from '@/contracts/api.gen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PlaybackSession } from '@/hooks/video/use-clip-playback';
import { getCodeMessage } from '@/services/api/error-messages';

/** The stage is only as tall as the picture. */
const MAX_NOTICE_FONT_SCALE = 1.3;

interface StageNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  onRetry?: () => void;
}

const FAILURE_NOTICES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'You’re offline',
    message: 'This video isn’t on your phone. It loads when you’re back online.',
  },
  unavailable: {
    icon: 'eye-off-outline',
    title: 'No longer available',
    message: 'This video was deleted, or it isn’t shared with you any more.',
  },
  error: {
    icon: 'warning-outline',
    title: 'Couldn’t play this video',
    message: 'Check your connection and try again.',
  },
} as const satisfies Record<string, StageNoticeProps>;

function StageNotice({ icon, title, message, onRetry }: StageNoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_NOTICE_FONT_SCALE } as const;
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={28} color="onScrim" />
      <AppText variant="bodyStrong" color="onScrim" {...textProps}>
        {title}
      </AppText>
      <AppText variant="small" {...textProps}>
        {message}
      </AppText>
      {onRetry && (
        <Button label="Retry" icon="refresh" variant="secondary" size="compact" onPress={onRetry} />
      )}
    </View>
  );
}

export function PlaybackFailure({ session }: { session: PlaybackSession }): ReactNode {
  const { failure, retryLoad } = session;
  if (!failure) return null;
  return (
    <StageNotice
      {...FAILURE_NOTICES[failure]}
      onRetry={failure === 'error' ? retryLoad : undefined}
    />
  );
}

/** Displays why a clip has no file to play. */
export function MissingCutNotice({ clip }: { clip: Clip | undefined }): ReactElement {
  const isOnline = useIsOnline();
  if (!clip) return <StageNotice {...FAILURE_NOTICES[isOnline ? 'unavailable' : 'offline']} />;
  const { failureCode } = clip.video;
  return clip.videoStatus === 'failed' ? (
    <StageNotice
      icon="warning-outline"
      title="This clip has no video"
      message={failureCode ? getCodeMessage(failureCode) : 'It couldn’t be cut from the game.'}
    />
  ) : (
    <StageNotice
      icon="hourglass-outline"
      title="Preparing this clip"
      message="It plays here as soon as its video has been uploaded and cut."
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.scrim,
    pointerEvents: 'box-none',
  },
}));
