import { useState } from 'react';

import type { ClipPlayback } from '@/services/video/clip-playback';

export interface TimingWarning {
  isOpen: boolean;
  /** Runs an edit that moves the picture against the voiceover, once the user has accepted that. */
  changeTiming: (applyEdit: () => void) => void;
  acceptWarning: () => void;
  dismissWarning: () => void;
}

/** Asks once for each voiceover. */
export function useTimingWarning(
  playback: ClipPlayback,
  voiceoverKey: string | null,
): TimingWarning {
  const [pendingEdit, setPendingEdit] = useState<{ applyEdit: () => void } | null>(null);
  const [acceptedVoiceoverKey, setAcceptedVoiceoverKey] = useState<string | null>(null);

  return {
    isOpen: pendingEdit !== null,
    changeTiming(applyEdit) {
      if (voiceoverKey === null || voiceoverKey === acceptedVoiceoverKey) return applyEdit();
      playback.pause();
      setPendingEdit({ applyEdit });
    },
    acceptWarning() {
      setAcceptedVoiceoverKey(voiceoverKey);
      setPendingEdit(null);
      pendingEdit?.applyEdit();
    },
    dismissWarning() {
      setPendingEdit(null);
      // A trim control may be showing a frame that the clip does not include.
      playback.seek(playback.store.getState().positionMs);
    },
  };
}
