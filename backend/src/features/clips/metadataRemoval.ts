import type {FileHandle} from 'node:fs/promises';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {
  Conversion,
  EncodedPacketSink,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type Input,
  type InputTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import type {Logger} from 'pino';
import {writeBytes} from './temporaryFile.ts';
import {createUnsupportedVideoProblem, withVideoInput} from './videoInput.ts';

const MAX_TRACK_COUNT = 8;
/** Three minutes at 240 frames per second, with sound, have about 52,000 packets. */
const MAX_PACKET_COUNT = 100_000;
/** Counting does no I/O, so without yielding it would delay every other request. */
const PACKETS_PER_YIELD = 500;

/** Also bounds the copy, since a corrupt index can list the same bytes any number of times. */
async function countPackets(input: Input): Promise<Map<InputTrack, number>> {
  const tracks = await input.getTracks();
  if (tracks.length > MAX_TRACK_COUNT) {
    throw createUnsupportedVideoProblem(`video must have at most ${MAX_TRACK_COUNT} tracks.`);
  }
  const packetCounts = new Map<InputTrack, number>();
  let remainingPacketCount = MAX_PACKET_COUNT;
  let remainingBytes = await input.source.getSize();
  for (const track of tracks) {
    const packets = new EncodedPacketSink(track).packets(undefined, undefined, {
      metadataOnly: true,
    });
    for await (const {byteLength} of packets) {
      packetCounts.set(track, (packetCounts.get(track) ?? 0) + 1);
      remainingPacketCount -= 1;
      remainingBytes -= byteLength;
      if (remainingPacketCount < 0 || remainingBytes < 0) {
        throw createUnsupportedVideoProblem(
          `video must have at most ${MAX_PACKET_COUNT} packets, no larger in total than the file.`,
        );
      }
      if (remainingPacketCount % PACKETS_PER_YIELD === 0) {
        await yieldToEventLoop();
      }
    }
  }
  return packetCounts;
}

async function createOutput(input: Input, file: FileHandle): Promise<Output> {
  const OutputFormat = (await input.getFormat()) === QTFF ? MovOutputFormat : Mp4OutputFormat;
  const writable = new WritableStream<StreamTargetChunk>({
    write: ({position, data}) => writeBytes(file, position, data),
  });
  // 'reserve' puts the index before the media data without holding that data in memory.
  return new Output({
    format: new OutputFormat({fastStart: 'reserve'}),
    target: new StreamTarget(writable),
  });
}

/**
 * A track in an unknown codec cannot be copied. That is accepted only for an alternative to a copied
 * audio track, such as the spatial audio that an iPhone records beside its stereo track.
 */
function checkDiscardedTracks({discardedTracks, utilizedTracks}: Conversion, logger: Logger): void {
  const hasCopiedAudio = utilizedTracks.some(({type}) => type === 'audio');
  for (const {track, reason} of discardedTracks) {
    if (track.type !== 'audio' || !hasCopiedAudio) {
      throw createUnsupportedVideoProblem(`The ${track.type} track cannot be copied: ${reason}.`);
    }
    logger.warn({reason}, 'An alternative audio track of a clip was not copied');
  }
}

/**
 * Writes the video and audio packets of `source` to a new container in `target`, without re-encoding.
 * Nothing else is carried over: no tag, timed-metadata track, subtitle or vendor box.
 */
export function copyWithoutMetadata(
  source: FileHandle,
  target: FileHandle,
  logger: Logger,
): Promise<void> {
  return withVideoInput(source, async input => {
    const packetCounts = await countPackets(input);
    const getTrackOptions = (track: InputTrack) => ({
      maximumPacketCount: packetCounts.get(track) ?? 0,
    });
    const output = await createOutput(input, target);
    const conversion = await Conversion.init({
      input,
      output,
      copy: {mode: 'forced'},
      tags: {creationTime: null},
      video: getTrackOptions,
      audio: getTrackOptions,
    });
    checkDiscardedTracks(conversion, logger);
    // `tags` does not cover the tracks' names.
    for (const {metadata} of output.tracks) {
      metadata.name = undefined;
    }
    await conversion.execute();
  });
}
