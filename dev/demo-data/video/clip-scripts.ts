import path from 'node:path';

import type { PlayerId, Position } from './play';

/** A player at the freeze-frame's time, a player at another time, or a spot on the pitch. */
export type Anchor = PlayerId | { player: PlayerId; time: number } | Position;

type Mark =
  | { type: 'circle' | 'spotlight'; at: Anchor }
  | { type: 'text'; at: Anchor; label: string }
  | { type: 'arrow'; style: 'run' | 'pass' | 'shot'; through: [Anchor, ...Anchor[]] };

export interface FreezeFrameScript {
  time: number;
  holdSeconds: number;
  narration: string;
  marks: Mark[];
}

/** Times are in seconds of the demo video. */
export interface ClipScript {
  title: string;
  description: string;
  tags: string[];
  start: number;
  end: number;
  freezeFrames: [FreezeFrameScript, ...FreezeFrameScript[]];
}

export const CLIP_SCRIPTS = {
  press: {
    title: 'Press on the first pass',
    description: 'The curved run takes the keeper away and leaves one way out.',
    tags: ['pressing'],
    start: 0,
    end: 8.4,
    freezeFrames: [
      {
        time: 2,
        holdSeconds: 4.5,
        narration: 'Naomi curves her run, so they cannot go back to the keeper.',
        marks: [
          { type: 'circle', at: 'home9' },
          { type: 'arrow', style: 'run', through: ['home9', [41.5, -3], [42.5, -9]] },
          { type: 'text', at: [40, 17], label: 'Curve the run' },
        ],
      },
      {
        time: 6.6,
        holdSeconds: 3.5,
        narration: 'Tess reads the only pass, and steps in.',
        marks: [
          { type: 'spotlight', at: 'home8' },
          { type: 'arrow', style: 'pass', through: ['away3', { player: 'home8', time: 7.7 }] },
        ],
      },
    ],
  },
  switch: {
    title: 'Win it, then switch',
    description: 'Three passes take the ball from the crowd to the free side.',
    tags: ['possession'],
    start: 7.6,
    end: 15.6,
    freezeFrames: [
      {
        time: 13,
        holdSeconds: 4.5,
        narration: 'Head up. Chloe is all alone on the far side. Play it early.',
        marks: [
          { type: 'circle', at: 'home11' },
          { type: 'arrow', style: 'pass', through: ['home10', 'home11'] },
          { type: 'text', at: [31, 41], label: 'Free side' },
        ],
      },
    ],
  },
  overlap: {
    title: 'The overlap',
    description: 'The winger comes inside and the full-back takes the space.',
    tags: ['crossing'],
    start: 15,
    end: 21.6,
    freezeFrames: [
      {
        time: 17,
        holdSeconds: 5,
        narration: 'Chloe pulls the defender inside. That opens the line for Amara.',
        marks: [
          { type: 'circle', at: 'home3' },
          { type: 'arrow', style: 'run', through: ['home3', [36, 29.5], [43, 25]] },
          { type: 'text', at: [41, 43], label: 'Two against one' },
        ],
      },
    ],
  },
  finish: {
    title: 'Cut-back and finish',
    description: 'The near-post run clears the penalty spot for a late arrival.',
    tags: ['crossing', 'finishing'],
    start: 19.6,
    end: 27,
    freezeFrames: [
      {
        time: 22,
        holdSeconds: 5,
        narration: 'Everyone runs at the goal. Arrive late, and the cut back is yours.',
        marks: [
          { type: 'spotlight', at: 'home10' },
          { type: 'arrow', style: 'pass', through: ['home3', [42.5, 2]] },
          {
            type: 'arrow',
            style: 'shot',
            through: [
              [43, 1.5],
              [52.5, -2.5],
            ],
          },
        ],
      },
    ],
  },
} satisfies Record<string, ClipScript>;

export type ClipName = keyof typeof CLIP_SCRIPTS;

export function getMediaPath(fileName: string): string {
  return path.join(__dirname, 'media', fileName);
}

/** The clip's length with its holds, which is also the length of its voiceover file. */
export function getPlayedSeconds({ start, end, freezeFrames }: ClipScript): number {
  return freezeFrames.reduce((total, { holdSeconds }) => total + holdSeconds, end - start);
}
