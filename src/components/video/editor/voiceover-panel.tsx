import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { PermissionNotice } from '@/components/ui/permission-notice';
import { ModePrompt } from '@/components/video/editor/mode-prompt';
import { SPACING } from '@/constants/theme';
import { formatSeconds } from '@/domain/video/clip-time';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';

/** The voiceover while not recording: none yet, a take in review, or saved. */
export function VoiceoverPanel({ editor }: { editor: ClipEditor }): ReactElement {
  const { voiceover, session } = editor;
  const { playback } = session;
  const { durationMs, voiceoverMs } = useStore(playback.store, (state) => state.timeline);
  const isVideoLoaded = useStore(playback.store, (state) => state.video !== null);
  const [isDeleting, setIsDeleting] = useState(false);
  const { isInReview } = voiceover;
  const recordProps = { isDisabled: !isVideoLoaded, onPress: () => void voiceover.startTake() };

  function playVoiceover(): void {
    playback.seek(0);
    playback.play();
  }

  return (
    <>
      {voiceover.isMicrophoneDenied && (
        <PermissionNotice
          title="The microphone is off"
          message="Allow Drillside to use it in Settings to record a voiceover."
        />
      )}
      {editor.clip.voiceoverKey ? (
        <>
          <Card isPadded={false}>
            <ListRow
              leading={
                <IconButton
                  icon="headset"
                  label="Listen"
                  variant="primary"
                  onPress={playVoiceover}
                />
              }
              title={isInReview ? 'Review your take' : 'Voiceover saved'}
              subtitle={`${formatSeconds(voiceoverMs)} of ${formatSeconds(durationMs)}`}
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={isInReview ? 'Discard take' : 'Delete voiceover'}
                  variant="plain"
                  color="error"
                  onPress={isInReview ? voiceover.discardTake : () => setIsDeleting(true)}
                />
              }
            />
          </Card>
          <View style={styles.buttons}>
            <Button
              label="Re-record"
              variant="secondary"
              size="compact"
              style={styles.button}
              {...recordProps}
            />
            {isInReview && (
              <Button
                label="Keep this take"
                size="compact"
                onPress={voiceover.keepTake}
                style={styles.button}
              />
            )}
          </View>
        </>
      ) : (
        <ModePrompt
          icon="mic"
          color="error"
          label="Record voiceover"
          hint={`Up to ${formatSeconds(durationMs)}. Trim and draw first.`}
          {...recordProps}
        />
      )}
      <ConfirmSheet
        isOpen={isDeleting}
        onClose={() => setIsDeleting(false)}
        title="Delete the voiceover?"
        message="The clip will play with the game’s own sound."
        confirmLabel="Delete"
        onConfirm={() => {
          setIsDeleting(false);
          voiceover.removeVoiceover();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
