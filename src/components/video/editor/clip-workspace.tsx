import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ShapeCanvas } from '@/components/drawing/shape-canvas';
import { DrawPanel } from '@/components/video/editor/draw-panel';
import { EditorTransport } from '@/components/video/editor/editor-transport';
import { Filmstrip } from '@/components/video/editor/filmstrip';
import { ModeTabs, type EditingMode } from '@/components/video/editor/mode-tabs';
import { RecordingOverlay, RecordingPanel } from '@/components/video/editor/recording-panel';
import { TrimPanel } from '@/components/video/editor/trim-panel';
import { VoiceoverPanel } from '@/components/video/editor/voiceover-panel';
import { MissingCutNotice } from '@/components/video/player/stage-notice';
import { VideoStage } from '@/components/video/player/video-stage';
import { VideoWorkspace } from '@/components/video/player/video-workspace';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';
import { useFreezeFrameEditor } from '@/hooks/video/use-freeze-frame-editor';
import { useIsShortWindow } from '@/hooks/video/use-is-short-window';
import { useTrimming } from '@/hooks/video/use-trimming';

interface ClipWorkspaceProps {
  editor: ClipEditor;
  isLandscape: boolean;
  /** Opens in Voice, and starts the first take as soon as the video has loaded. */
  isNarrating: boolean;
}

export function ClipWorkspace({
  editor,
  isLandscape,
  isNarrating,
}: ClipWorkspaceProps): ReactElement {
  const { clip, source, session, aspectRatio, voiceover } = editor;
  const defaultMode = clip.sourceVideoId ? 'trim' : 'draw';
  const [mode, setMode] = useState<EditingMode>(isNarrating ? 'voice' : defaultMode);
  const isCompact = useIsShortWindow();
  const trimming = useTrimming(editor);
  const freezeFrames = useFreezeFrameEditor(editor);
  const { shapeEditor, tool } = freezeFrames;
  const isRecording = voiceover.phase.name !== 'idle';
  const isDrawing = mode === 'draw' && freezeFrames.current !== null;
  const hasNoVideo = !source.file && !source.isLoading;

  const startFirstTake = useEffectEvent(() => {
    if (mode === 'voice' && !clip.voiceoverKey) void voiceover.startTake();
  });
  useEffect(() => {
    if (!isNarrating) return;
    const unsubscribe = session.playback.store.subscribe(({ video }) => {
      if (!video) return;
      unsubscribe();
      startFirstTake();
    });
    return unsubscribe;
  }, [isNarrating, session.playback]);

  return (
    <VideoWorkspace
      isLandscape={isLandscape}
      aspectRatio={aspectRatio}
      renderStage={(style) => (
        <VideoStage
          session={session}
          sport={clip.sport}
          aspectRatio={aspectRatio}
          notice={hasNoVideo ? <MissingCutNotice clip={source.storedClip} /> : undefined}
          renderOverlay={
            isDrawing
              ? (canvas, size) => (
                  <ShapeCanvas editor={shapeEditor} canvas={canvas} tool={tool} size={size} />
                )
              : undefined
          }
          onPress={isDrawing || isRecording ? null : undefined}
          style={style}
        >
          <RecordingOverlay phase={voiceover.phase} />
        </VideoStage>
      )}
      timeline={
        <View style={isRecording && styles.inert}>
          <Filmstrip
            clip={clip}
            playback={session.playback}
            trimming={mode === 'trim' ? trimming : null}
            isCompact={isCompact}
          />
        </View>
      }
    >
      {!isRecording && (
        <View style={[styles.transport, !isCompact && styles.regularTransport]}>
          <EditorTransport playback={session.playback} range={clip} isCompact={isCompact} />
        </View>
      )}
      {/* A new key scrolls to the top, where the microphone's notice appears. */}
      <ScrollView
        key={`${mode}:${voiceover.isMicrophoneDenied}`}
        contentContainerStyle={styles.panel}
      >
        {mode === 'trim' && <TrimPanel editor={editor} trimming={trimming} isCompact={isCompact} />}
        {mode === 'draw' && <DrawPanel editor={editor} freezeFrames={freezeFrames} />}
        {mode === 'voice' &&
          (isRecording ? <RecordingPanel editor={editor} /> : <VoiceoverPanel editor={editor} />)}
      </ScrollView>
      {!isRecording && <ModeTabs selectedMode={mode} onSelect={setMode} />}
    </VideoWorkspace>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  transport: { paddingHorizontal: SCREEN_GUTTER },
  regularTransport: { paddingTop: SPACING.sm },
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
});
