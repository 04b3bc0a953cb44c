// Writes dev/demo-data/video/media/. Needs ffmpeg (with librsvg and libx264) and espeak-ng.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createProjector, PICTURE_HEIGHT, PICTURE_WIDTH } from '../../dev/demo-data/video/camera';
import {
  CLIP_SCRIPTS,
  getMediaPath,
  getPlayedSeconds,
  type ClipScript,
} from '../../dev/demo-data/video/clip-scripts';
import { PLAY_DURATION_SECONDS } from '../../dev/demo-data/video/play';
import { drawFigures } from './figures';
import { drawGoal, drawGround } from './ground';

const FRAME_RATE = 25;
const VIDEO_PATH = getMediaPath('game.mp4');
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'drillside-demo-video-'));

function runFfmpeg(inputPaths: string[], options: string, outputPath: string): void {
  const inputs = inputPaths.flatMap((inputPath) => ['-i', inputPath]);
  execFileSync('ffmpeg', [
    '-y',
    '-loglevel',
    'error',
    ...inputs,
    ...options.split(' '),
    outputPath,
  ]);
}

function renderVideo(): void {
  for (let index = 0; index < PLAY_DURATION_SECONDS * FRAME_RATE; index++) {
    const time = index / FRAME_RATE;
    const project = createProjector(time);
    const content = drawGround(project) + drawFigures(project, time) + drawGoal(project);
    writeFileSync(
      path.join(temporaryDirectory, `${index}.svg`),
      `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}">${content}</svg>`,
    );
  }
  // ffmpeg reads an image sequence at 25 frames a second, which is FRAME_RATE.
  runFfmpeg(
    [path.join(temporaryDirectory, '%d.svg')],
    '-vf format=yuv420p,vignette=angle=0.35:dither=0 -c:v libx264 -crf 29 -maxrate 420k -bufsize 840k -g 50 -movflags +faststart',
    VIDEO_PATH,
  );
}

/** Each sentence starts with its freeze-frame. */
function renderVoiceover(name: string, clip: ClipScript): void {
  let heldSeconds = 0;
  const sentences = clip.freezeFrames.map(({ time, holdSeconds, narration }, index) => {
    const wavPath = path.join(temporaryDirectory, `${name}-${index}.wav`);
    execFileSync('espeak-ng', ['-v', 'en-us+f3', '-s', '165', '-w', wavPath, narration]);
    const delayMs = Math.round((time - clip.start + heldSeconds) * 1000);
    heldSeconds += holdSeconds;
    return { wavPath, filter: `[${index}]adelay=${delayMs}[s${index}];`, label: `[s${index}]` };
  });
  const delays = sentences.map(({ filter }) => filter).join('');
  const labels = sentences.map(({ label }) => label).join('');
  runFfmpeg(
    sentences.map(({ wavPath }) => wavPath),
    `-filter_complex ${delays}${labels}amix=inputs=${sentences.length}:normalize=0,apad -t ${getPlayedSeconds(clip)} -c:a aac -b:a 40k -movflags +faststart`,
    getMediaPath(`${name}.m4a`),
  );
}

function renderThumbnail(name: string, time: number): void {
  runFfmpeg(
    [VIDEO_PATH],
    `-ss ${time} -frames:v 1 -vf scale=640:-1 -q:v 5`,
    getMediaPath(`${name}.jpg`),
  );
}

renderVideo();
renderThumbnail('game', 23.6);
for (const [name, clip] of Object.entries(CLIP_SCRIPTS)) {
  renderVoiceover(name, clip);
  renderThumbnail(name, clip.freezeFrames[0].time);
}
rmSync(temporaryDirectory, { recursive: true });
