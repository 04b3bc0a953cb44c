import { useRef, useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { TextField } from '@/components/ui/text-field';
import { LIMITS } from '@/contracts/limits.gen';
import { EDGE_NAMES, getAllowedTimes, setEdge, type Edge } from '@/domain/video/clip-range';
import { formatPreciseTime, parseVideoTime } from '@/domain/video/clip-time';
import type { Trimming } from '@/hooks/video/use-trimming';

const BOUNDS_EXPLANATIONS: Record<Edge, string> = {
  startMs: 'The video isn’t that long.',
  endMs: `A clip runs ${LIMITS.clipMinDurationMs / 1000} to ${LIMITS.clipMaxDurationMs / 1000} seconds, within the video.`,
};

interface TimeFormProps {
  trimming: Trimming;
  inputRef: Ref<TextInput>;
  onClose: () => void;
}

function TimeForm({ trimming, inputRef, onClose }: TimeFormProps): ReactElement {
  const { selectedEdge: edge, range, sourceMs, commitRange } = trimming;
  const [text, setText] = useState(formatPreciseTime(range[edge]));
  const [error, setError] = useState<string>();
  const { startMs: minMs, endMs: maxMs } = getAllowedTimes(range, edge, sourceMs);
  const allowedText = `${formatPreciseTime(minMs)} to ${formatPreciseTime(maxMs)}`;

  function submitTime(): void {
    const videoMs = parseVideoTime(text);
    if (videoMs === null) return setError('Type minutes and seconds, like 12:30 or 12:30.5');
    if (videoMs < minMs || videoMs > maxMs) {
      return setError(`${BOUNDS_EXPLANATIONS[edge]} Type a time from ${allowedText}.`);
    }
    onClose();
    commitRange(setEdge(range, edge, videoMs, sourceMs), edge);
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label="Time in the video"
        hint={`From ${allowedText}`}
        error={error}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        onSubmitEditing={submitTime}
      />
      <SheetFooter>
        <Button label={`Set ${EDGE_NAMES[edge].toLowerCase()}`} onPress={submitTime} />
      </SheetFooter>
    </>
  );
}

interface TimeSheetProps extends Omit<TimeFormProps, 'inputRef'> {
  isOpen: boolean;
}

export function TimeSheet({ trimming, isOpen, onClose }: TimeSheetProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onOpened={() => inputRef.current?.focus()}
      title={`${EDGE_NAMES[trimming.selectedEdge]} time`}
    >
      <TimeForm trimming={trimming} inputRef={inputRef} onClose={onClose} />
    </Sheet>
  );
}
