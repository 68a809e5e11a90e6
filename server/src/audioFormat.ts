import { parseBuffer } from 'music-metadata';

import { HttpError } from './httpError';

/** The provider's formats, by music-metadata's container name. For MP4 that is a brand list. */
const FILE_TYPES = [
  { containerPattern: /^(M4A|mp4|iso)/, extension: 'm4a', mimeType: 'audio/mp4' },
  { containerPattern: /^EBML\/webm$/, extension: 'webm', mimeType: 'audio/webm' },
  { containerPattern: /^WAVE$/, extension: 'wav', mimeType: 'audio/wav' },
  { containerPattern: /^MPEG$/, extension: 'mp3', mimeType: 'audio/mpeg' },
  { containerPattern: /^Ogg$/, extension: 'ogg', mimeType: 'audio/ogg' },
  { containerPattern: /^FLAC$/, extension: 'flac', mimeType: 'audio/flac' },
];

const EXTENSION_LIST = FILE_TYPES.map(({ extension }) => extension).join(', ');

interface AudioFormat {
  extension: string;
  mimeType: string;
  durationSec: number;
}

/** Detects the format from `content` alone, because iOS rewrites the declared MIME type. */
export async function readAudioFormat(content: Buffer): Promise<AudioFormat> {
  // `duration` measures a file whose header has none, such as a browser's WebM recording.
  const options = { duration: true, skipCovers: true };
  const { format } = await parseBuffer(content, undefined, options).catch(rejectFormat);

  const { container = '', duration, hasAudio, hasVideo } = format;
  const fileType = FILE_TYPES.find(({ containerPattern }) => containerPattern.test(container));
  if (fileType === undefined || duration === undefined || !hasAudio || hasVideo) rejectFormat();
  return { extension: fileType.extension, mimeType: fileType.mimeType, durationSec: duration };
}

function rejectFormat(): never {
  throw new HttpError(415, `audio must be a complete audio file of type ${EXTENSION_LIST}`);
}
