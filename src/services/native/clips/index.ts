import type {ClipServices} from 'services/clips';
import {clipFiles} from './clipFiles';
import {photoLibrary} from './photoLibrary';
import {videoCamera} from './videoCamera';
import {VideoPlayer} from './VideoPlayer';
import {videoProcessor} from './videoProcessor';

export const clipServices: ClipServices = {
  clipFiles,
  photoLibrary,
  videoCamera,
  VideoPlayer,
  videoProcessor,
};
