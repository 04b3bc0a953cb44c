import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { TextField } from '@/components/ui/text-field';
import { LIMITS } from '@/contracts/limits.gen';
import { EDGE_NAMES, getAllowedTimes, setEdge } from '@/domain/video/clip-range';
import { formatPreciseTime, parseVideoTime } from '@/domain/video/clip-time';
import type { Trimming } from '@/hooks/video/use-trimming';

const LENGTH_RULE = `A clip runs ${LIMITS.clipMinDurationMs / 1000} to ${LIMITS.clipMaxDurationMs / 1000} seconds.`;

interface TimeFormProps {
  trimming: Trimming;
  onClose: () => void;
}

function TimeForm({ trimming, onClose }: TimeFormProps): ReactElement {
  const { selectedEdge: edge, range, sourceMs, commitRange } = trimming;
  const [text, setText] = useState(formatPreciseTime(range[edge]));
  const [error, setError] = useState<string>();
  const { startMs: minMs, endMs: maxMs } = getAllowedTimes(range, edge, sourceMs);
  const allowedText = `${formatPreciseTime(minMs)} to ${formatPreciseTime(maxMs)}`;

  function submitTime(): void {
    const videoMs = parseVideoTime(text);
    if (videoMs === null) return setError('Type minutes and seconds, like 12:30 or 12:30.5');
    if (videoMs < minMs || videoMs > maxMs) {
      return setError(`${LENGTH_RULE} Type a time from ${allowedText}.`);
    }
    onClose();
    commitRange(setEdge(range, edge, videoMs, sourceMs), edge);
  }

  return (
    <>
      <TextField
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
        autoFocus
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

export function TimeSheet({ isOpen, ...props }: TimeFormProps & { isOpen: boolean }): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={props.onClose}
      title={`${EDGE_NAMES[props.trimming.selectedEdge]} time`}
    >
      <TimeForm {...props} />
    </Sheet>
  );
}
