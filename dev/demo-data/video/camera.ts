import { getBallPosition, smoothPosition, type Position } from './play';

export const PICTURE_WIDTH = 960;
export const PICTURE_HEIGHT = 540;

const CAMERA = { x: 12, y: -66, z: 31 };
/** The width of the picture at the point that the camera aims at, in metres. */
const VISIBLE_WIDTH = 41;

export interface Pixel {
  x: number;
  y: number;
  /** Pixels per metre at this distance. */
  scale: number;
}

export type Projector = (position: Position) => Pixel;

/** The view at `time` of a camera in the stand that pans and zooms after the ball. */
export function createProjector(time: number): Projector {
  const [ballX, ballY] = smoothPosition(getBallPosition, time + 0.4, 2);
  const [aimX, aimY] = [Math.min(ballX, 44) - CAMERA.x, 0.8 * ballY - 1 - CAMERA.y];
  const yaw = Math.atan2(aimX, aimY);
  const tilt = Math.atan2(CAMERA.z, Math.hypot(aimX, aimY));
  const focalLength = (PICTURE_WIDTH / VISIBLE_WIDTH) * Math.hypot(aimX, aimY, CAMERA.z);

  return ([worldX, worldY, worldZ = 0]) => {
    const [x, y, z] = [worldX - CAMERA.x, worldY - CAMERA.y, worldZ - CAMERA.z];
    const right = x * Math.cos(yaw) - y * Math.sin(yaw);
    const forwardDistance = x * Math.sin(yaw) + y * Math.cos(yaw);
    const upwardDistance = forwardDistance * Math.sin(tilt) + z * Math.cos(tilt);
    const scale = focalLength / (forwardDistance * Math.cos(tilt) - z * Math.sin(tilt));
    return {
      x: PICTURE_WIDTH / 2 + right * scale,
      y: PICTURE_HEIGHT / 2 - upwardDistance * scale,
      scale,
    };
  };
}
