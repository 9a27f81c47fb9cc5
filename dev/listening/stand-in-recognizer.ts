import {
  decodeQuery,
  decodeReference,
  FRAME_DURATION_MS,
  type Fingerprint,
} from '@gatefold/fingerprint';
import type { Middleware } from 'openapi-fetch';

import type { ApiSchemas, RecognitionMatch } from '@/lib/api/api-types';

const PITCH_STEP_CENTS = 10;
/** The share of a reference's peaks that a query must hit. Another tune hits about 0.2. */
const MIN_HIT_RATIO = 0.45;

export type FixedMatch = Omit<RecognitionMatch, 'matchOffsetMs'>;

/** Answers `POST /recognize` from a table. It needs clean audio at normal speed. */
export interface StandInRecognizer {
  /** Adds a row to the table: the fingerprint of a whole track, and the match to return for it. */
  addRow(reference: Uint8Array, match: FixedMatch): void;
  recognize(fingerprint: string): RecognitionMatch | null;
  /** For `api.use`. Requests to other routes pass through. */
  middleware: Middleware;
}

type PeakTimesByPitch = Map<number, number[]>;

interface Row {
  timesByPitch: PeakTimesByPitch;
  peaksPerFrame: number;
  match: FixedMatch;
}

function indexPeaks({ peaks }: Fingerprint): PeakTimesByPitch {
  const timesByPitch: PeakTimesByPitch = new Map();
  for (const { time, pitch } of peaks) {
    const key = Math.round(pitch / PITCH_STEP_CENTS);
    timesByPitch.set(key, [...(timesByPitch.get(key) ?? []), time]);
  }
  return timesByPitch;
}

/** Finds the frame of the reference at which the most peaks of `query` coincide with its own. */
function alignQuery(
  query: Fingerprint,
  timesByPitch: PeakTimesByPitch,
): { startFrame: number; peakCount: number } {
  const countsByFrame = new Map<number, number>();
  let best = { startFrame: 0, peakCount: 0 };
  for (const { time, pitch } of query.peaks) {
    for (const referenceTime of timesByPitch.get(Math.round(pitch / PITCH_STEP_CENTS)) ?? []) {
      // The true shift lies between two frames, so each pair votes for both.
      const earlierFrame = Math.floor(referenceTime - time);
      for (const startFrame of [earlierFrame, earlierFrame + 1]) {
        const peakCount = (countsByFrame.get(startFrame) ?? 0) + 1;
        countsByFrame.set(startFrame, peakCount);
        if (peakCount > best.peakCount) best = { startFrame, peakCount };
      }
    }
  }
  return best;
}

function createJsonResponse(status: number, body: unknown): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

export function createStandInRecognizer(): StandInRecognizer {
  const table: Row[] = [];

  function addRow(reference: Uint8Array, match: FixedMatch): void {
    const fingerprint = decodeReference(reference);
    const peaksPerFrame = fingerprint.peaks.length / fingerprint.frameCount;
    table.push({ timesByPitch: indexPeaks(fingerprint), peaksPerFrame, match });
  }

  function recognize(fingerprint: string): RecognitionMatch | null {
    const query = decodeQuery(fingerprint);
    const [best] = table
      .map((row) => ({ ...row, ...alignQuery(query, row.timesByPitch) }))
      .filter((row) => row.peakCount > MIN_HIT_RATIO * row.peaksPerFrame * query.frameCount)
      .sort((first, second) => second.peakCount - first.peakCount);
    if (best === undefined) return null;
    return {
      ...best.match,
      matchOffsetMs: (best.startFrame + query.frameCount) * FRAME_DURATION_MS,
    };
  }

  return {
    addRow,
    recognize,
    middleware: {
      async onRequest({ request, schemaPath }) {
        if (schemaPath !== '/recognize') return undefined;
        const { fingerprint } = (await request.json()) as ApiSchemas['RecognitionRequest'];
        const match = recognize(fingerprint);
        const error = { code: 'no_match', message: 'No row of the stand-in table matches' };
        return match ? createJsonResponse(200, match) : createJsonResponse(404, { error });
      },
    },
  };
}
