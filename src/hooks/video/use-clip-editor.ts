import { useCallback, useMemo, useState, type Dispatch, type SetStateAction } from 'react';

import type { ClipBody } from '@/contracts/api.gen';
import { NO_VOICEOVER, toStorableClip, type Voiceover } from '@/domain/video/clip-editing';
import { createClipTimeline } from '@/domain/video/clip-timeline';
import { useBodyForm, type BodyForm, type SaveOutcome } from '@/hooks/library/use-body-form';
import type { ItemEditor } from '@/hooks/library/use-item-editor';
import { useClipCover } from '@/hooks/video/use-clip-cover';
import { useClipPlayback, type PlaybackSession } from '@/hooks/video/use-clip-playback';
import { useClipSource, type ClipSource } from '@/hooks/video/use-clip-source';
import { useAspectRatio } from '@/hooks/video/use-aspect-ratio';
import { useTimingWarning, type TimingWarning } from '@/hooks/video/use-timing-warning';
import {
  useVoiceoverRecording,
  type RecordingPhase,
  type VoiceoverRecording,
} from '@/hooks/video/use-voiceover-recording';

interface VoiceoverEditor extends VoiceoverRecording {
  /** A new take is already part of the clip, so that a draft keeps it, until it is discarded. */
  isInReview: boolean;
  keepTake: () => void;
  discardTake: () => void;
  removeVoiceover: () => void;
}

export interface ClipEditor extends Omit<BodyForm<ClipBody>, 'save'> {
  clip: ClipBody;
  setClip: Dispatch<SetStateAction<ClipBody>>;
  timingWarning: TimingWarning;
  source: ClipSource;
  session: PlaybackSession;
  aspectRatio: number | null;
  voiceover: VoiceoverEditor;
  /** Resolves to false when the frame could not be stored. */
  chooseCover: () => Promise<boolean>;
  saveItem: () => Promise<SaveOutcome>;
}

export function useClipEditor(initialBody: ClipBody, itemEditor: ItemEditor<ClipBody>): ClipEditor {
  const [clip, setClip] = useState(initialBody);
  const [phase, setPhase] = useState<RecordingPhase>({ name: 'idle' });
  const [replacedVoiceover, setReplacedVoiceover] = useState<Voiceover | null>(null);
  const source = useClipSource(itemEditor, initialBody.sourceVideoId);
  const cover = useClipCover({ initialBody, clip, setClip, file: source.file });
  const { startMs, endMs, annotations, voiceoverKey, voiceoverMs } = clip;

  // While recording, the recorder replaces the voiceover for the whole clip.
  const isRecording = phase.name !== 'idle';
  const timeline = useMemo(
    () => createClipTimeline({ startMs, endMs, annotations }, isRecording ? Infinity : voiceoverMs),
    [startMs, endMs, annotations, isRecording, voiceoverMs],
  );
  const session = useClipPlayback({
    timeline,
    file: source.file,
    voiceoverKey: isRecording ? null : voiceoverKey,
  });
  const { playback } = session;
  const bodyForm = useBodyForm(
    initialBody,
    itemEditor,
    useCallback(() => toStorableClip(clip), [clip]),
  );

  function setVoiceover(voiceover: Voiceover, previousVoiceover: Voiceover | null): void {
    playback.pause();
    playback.seek(0);
    setClip((current) => ({ ...current, ...voiceover }));
    setReplacedVoiceover(previousVoiceover);
  }

  const recording = useVoiceoverRecording({
    playback,
    phase,
    setPhase,
    onTake: (take) => setVoiceover(take, replacedVoiceover ?? { voiceoverKey, voiceoverMs }),
  });

  return {
    ...bodyForm,
    clip,
    setClip,
    source,
    session,
    aspectRatio: useAspectRatio(playback, source.size),
    voiceover: {
      ...recording,
      isInReview: replacedVoiceover !== null,
      keepTake: () => setReplacedVoiceover(null),
      discardTake: () => setVoiceover(replacedVoiceover ?? NO_VOICEOVER, null),
      removeVoiceover: () => setVoiceover(NO_VOICEOVER, null),
    },
    timingWarning: useTimingWarning(playback, voiceoverKey),
    chooseCover: () => cover.chooseFrame(playback.store.getState().videoMs),
    saveItem: () => bodyForm.saveItem({ createFields: cover.refreshCover }),
  };
}
