import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {isValidNoteText, MAX_NOTE_COUNT, MAX_NOTE_LENGTH} from '../../domain/index.ts';
import type {RequestBody, Schemas} from '../../http/api.ts';
import {createRefusalProblem, Problem} from '../../problem.ts';
import {requirePremiumOrLapsed} from '../opponents/access.ts';
import {publishOpponentsUpdated} from '../opponents/signals.ts';
import {loadRingState, requireReadAccess} from '../rings/access.ts';
import {requirePremium} from '../users/requirePremium.ts';
import {lockUser} from '../users/service.ts';

function parseText(text: string): string {
  if (!isValidNoteText(text)) {
    throw new Problem(422, 'invalid_note', `text must have 1 to ${MAX_NOTE_LENGTH} characters.`);
  }
  return text.trim();
}

async function requireNoteCapacity(stores: Stores, userId: string): Promise<void> {
  if ((await stores.notes.countByOwner(userId)) >= MAX_NOTE_COUNT) {
    throw new Problem(422, 'too_many_notes', `An account has at most ${MAX_NOTE_COUNT} notes.`);
  }
}

export class NoteService {
  constructor(private readonly dependencies: Dependencies) {}

  saveNote(
    userId: string,
    id: string,
    {ringId, competitorId, text}: RequestBody<'saveNote'>,
  ): Promise<Schemas['Note']> {
    return this.dependencies.database.transact(async stores => {
      const now = this.dependencies.getNow();
      requirePremium(await lockUser(stores, userId), now);
      await requireReadAccess(stores, ringId, userId);
      // Keeps the competitor from being removed before the note refers to them.
      await stores.rings.lock(ringId);
      const {ring, competitors} = await loadRingState(stores, ringId);
      if (!competitors.some(competitor => competitor.id === competitorId)) {
        throw createRefusalProblem('competitor_not_found');
      }
      const existingNote = await stores.notes.find(userId, id);
      if (!existingNote) {
        await requireNoteCapacity(stores, userId);
      }
      const createdAt = existingNote?.createdAt ?? now.toISOString();
      const note = {id, ownerId: userId, ringId, competitorId, text: parseText(text), createdAt};
      await stores.notes.save(note);
      await publishOpponentsUpdated(stores, [userId]);
      return {...note, eventType: ring.eventType, tournament: ring.tournament};
    });
  }

  deleteNote(userId: string, id: string): Promise<void> {
    return this.dependencies.database.transact(async stores => {
      requirePremiumOrLapsed(await lockUser(stores, userId), this.dependencies.getNow());
      await stores.notes.delete(userId, [id]);
      await publishOpponentsUpdated(stores, [userId]);
    });
  }
}
