import {randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import type {ClipUpload} from '../../src/features/clips/ingestion.ts';
import type {SeedContext} from './context.ts';
import type {SeededSeason} from './season.ts';

const SAMPLE_UPLOAD: ClipUpload = {
  minSizeBytes: 0,
  async receiveFiles(writeFile) {
    await writeFile('video', createReadStream(new URL('media/kick.mp4', import.meta.url)));
    await writeFile('thumbnail', createReadStream(new URL('media/kick.jpg', import.meta.url)));
  },
};

/** Attaches the sample video to the latest result of the season's first athlete. */
export async function seedClip(
  {services, dependencies}: SeedContext,
  {user, athletes}: SeededSeason,
): Promise<void> {
  const athleteIds = athletes.slice(0, 1).map(({id}) => id);
  const marks = await dependencies.database.stores.marks.listByAthletes(athleteIds);
  const mark = marks.findLast(({ringStatus}) => ringStatus === 'closed');
  if (!mark) {
    throw new Error("The season's first athlete has no result to attach a clip to.");
  }
  const target = {
    id: randomUUID(),
    athleteId: mark.athleteId,
    ringId: mark.ringId,
    ownerId: user.id,
  };
  await services.clipUploads.createClip(target, SAMPLE_UPLOAD);
}
