// Regenerates kick.mp4 and kick.jpg: `npx tsx dev/seed/media/generate.ts`. Needs ffmpeg with librsvg.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const FRAME_RATE = 24;
const FRAMES_PER_POSE = 12;

// prettier-ignore
const JOINTS = ['head', 'shoulder', 'hip', 'knee', 'foot', 'rearKnee', 'rearFoot', 'elbow', 'hand', 'rearElbow', 'rearHand'] as const;

/** The x and y of each joint, in the order of JOINTS. */
type Pose = number[];

// prettier-ignore
const GUARD = [172, 56, 170, 100, 166, 160, 196, 212, 206, 268, 148, 218, 124, 268, 202, 122, 222, 92, 160, 134, 194, 112];
// prettier-ignore
const PUNCH = [196, 66, 190, 108, 172, 168, 220, 208, 216, 268, 146, 220, 112, 268, 236, 102, 276, 100, 146, 130, 172, 146];
// prettier-ignore
const CHAMBER = [146, 58, 152, 102, 168, 162, 226, 140, 214, 194, 166, 218, 162, 268, 186, 106, 204, 78, 132, 136, 112, 110];
// prettier-ignore
const HIGH_KICK = [99, 82, 124, 122, 170, 164, 238, 112, 300, 58, 164, 220, 162, 268, 164, 94, 190, 68, 100, 162, 78, 142];
// prettier-ignore
const SIDE_KICK = [100, 86, 126, 124, 170, 166, 238, 150, 310, 136, 164, 220, 162, 268, 168, 112, 206, 108, 100, 162, 78, 142];
const POSES = [
  GUARD,
  PUNCH,
  GUARD,
  CHAMBER,
  HIGH_KICK,
  HIGH_KICK,
  CHAMBER,
  SIDE_KICK,
  CHAMBER,
  GUARD,
  PUNCH,
  GUARD,
];

function interpolatePose(frameIndex: number): Pose {
  const poseIndex = Math.floor(frameIndex / FRAMES_PER_POSE);
  const start = POSES[poseIndex] ?? GUARD;
  const end = POSES[poseIndex + 1] ?? GUARD;
  const progress = (1 - Math.cos(Math.PI * ((frameIndex / FRAMES_PER_POSE) % 1))) / 2;
  return start.map((value, index) => value + ((end[index] ?? value) - value) * progress);
}

function drawFrame(pose: Pose): string {
  type Joint = (typeof JOINTS)[number];
  const getPoint = (joint: Joint): string =>
    pose.slice(JOINTS.indexOf(joint) * 2, JOINTS.indexOf(joint) * 2 + 2).join(' ');
  const drawLimb = (width: number, color: string, ...joints: Joint[]): string =>
    `<path d="M${joints.map(getPoint).join('L')}" stroke="${color}" stroke-width="${width}"/>`;
  const [, , shoulderX = 0, shoulderY = 0, hipX = 0, hipY = 0] = pose;
  const torsoDegrees = (Math.atan2(shoulderX - hipX, hipY - shoulderY) * 180) / Math.PI;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540" viewBox="-130 -14 618 347.6" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-140-20h640v360h-640z" fill="#15161B"/>
    <circle cx="179" cy="150" r="132" fill="#C91D24"/>
    <circle cx="179" cy="150" r="146" stroke="#2A0F12" stroke-width="3"/>
    <path d="M-140 262h640v80h-640z" fill="#1449B8"/>
    <path d="M0 262h358l90 80h-538z" fill="#A8141B"/>
    <ellipse cx="170" cy="284" rx="76" ry="8" fill="#050505" opacity=".3"/>
    ${drawLimb(17, '#DFE1E8', 'shoulder', 'rearElbow', 'rearHand')}
    ${drawLimb(29, '#DFE1E8', 'hip', 'rearKnee', 'rearFoot')}
    ${drawLimb(29, '#FFF', 'hip', 'knee', 'foot')}
    ${drawLimb(42, '#FFF', 'shoulder', 'hip')}
    <g transform="translate(${getPoint('hip')})" stroke="#050505">
      <path d="M-21-10h42" stroke-width="10" stroke-linecap="butt" transform="rotate(${torsoDegrees})"/>
      <path d="M-8-8l-22 28M-8-8l-9 36" stroke-width="7"/>
    </g>
    ${drawLimb(17, '#FFF', 'shoulder', 'elbow', 'hand')}
    <g transform="translate(${getPoint('head')})">
      <path d="M-15-10c-22-10-38 4-40 26-1 12-5 19-12 25 26 3 40-12 44-30z" fill="#F1C65B"/>
      <circle r="22" fill="#FFF"/>
    </g>
  </svg>`;
}

function runFfmpeg(commandLine: string, inputPath: string): void {
  const input = ['-loglevel', 'error', '-y', '-framerate', String(FRAME_RATE), '-i', inputPath];
  execFileSync('ffmpeg', [...input, ...commandLine.split(' ')], {cwd: import.meta.dirname});
}

const frameDirectory = mkdtempSync(join(tmpdir(), 'ringtally-frames-'));
for (let frameIndex = 0; frameIndex < POSES.length * FRAMES_PER_POSE; frameIndex += 1) {
  writeFileSync(join(frameDirectory, `${frameIndex}.svg`), drawFrame(interpolatePose(frameIndex)));
}
runFfmpeg(
  '-c:v libx264 -crf 30 -g 48 -pix_fmt yuv420p -movflags +faststart kick.mp4',
  join(frameDirectory, '%d.svg'),
);
runFfmpeg(
  '-vf scale=640:-1 -q:v 5 kick.jpg',
  join(frameDirectory, `${POSES.indexOf(HIGH_KICK) * FRAMES_PER_POSE}.svg`),
);
rmSync(frameDirectory, {recursive: true});
