import type {UnknownAction} from '@reduxjs/toolkit';
import {importRecording} from 'data/redux/clipImport';
import {clipUploadQueued, type ClipUpload} from 'data/redux/slices/clipUploads';
import {createAppStore, type AppThunk, type RootState} from 'data/redux/store';
import {PREMIUM_USER} from './athletes';
import {FakeClipServer} from './clips';
import {createFakePhone} from './fakeServices';
import {runTimers} from './runningApp';

const TARGET = {athleteId: 'athlete', ringId: 'ring', userId: PREMIUM_USER.id};

/** The real store and sagas of a premium user, with a fake clip server and no screens. */
export class ClipUploadApp {
  readonly phone = createFakePhone(PREMIUM_USER);
  readonly device = this.phone.clipDevice;
  readonly clipServer = new FakeClipServer(this.phone);
  private runningStore = createAppStore(this.phone.services);

  getState(): RootState {
    return this.runningStore.store.getState();
  }

  getUploads(): ClipUpload[] {
    return this.getState().clipUploads.uploads;
  }

  async dispatch<Result>(
    action: AppThunk<Result> | UnknownAction,
  ): Promise<Result | UnknownAction> {
    const result = await this.runningStore.store.dispatch(action);
    await runTimers();
    return result;
  }

  /** Returns the id of the draft. */
  async recordDraft(): Promise<string> {
    const draft = await this.dispatch(importRecording(TARGET, 'file:///tmp/recording.mov'));
    return (draft as {id: string}).id;
  }

  async attachClip(uploadBehavior: FakeClipServer['uploadBehavior'] = 'accept'): Promise<string> {
    this.clipServer.uploadBehavior = uploadBehavior;
    const id = await this.recordDraft();
    await this.dispatch(clipUploadQueued(id));
    return id;
  }

  async restart(): Promise<void> {
    await this.runningStore.persistor.flush();
    this.stop();
    this.runningStore = createAppStore(this.phone.services);
    await runTimers();
  }

  stop(): void {
    this.runningStore.stop();
  }
}
