import type { ApiSchemas } from '../../../shared/domain/models';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

type BriefingTextKey = 'topic' | 'method' | 'qualityRequirements' | 'safetyMeasures';

/** A briefing's content or its form values. */
interface Briefing<ExtraKey extends keyof ApiSchemas['BriefingExtra']> {
  description: string;
  extra: Pick<ApiSchemas['BriefingExtra'], ExtraKey>;
}

export type Signature = ApiSchemas['Signature'];

export interface Attendee {
  name: string;
  signature: Signature | null;
  /** Whether the attendee signed before the briefing's text last changed. */
  isSignatureOutdated: boolean;
}

/** Returns the 32-bit FNV-1a hash, over UTF-16 code units, of the text that an attendee signs. */
export function hashBriefingText({ description, extra }: Briefing<BriefingTextKey>): string {
  // Without a method, the description is where the author writes what was briefed.
  const method = extra.method.trim() || description;
  const text = [extra.topic, method, extra.qualityRequirements, extra.safetyMeasures]
    .map(part => part.trim())
    .join('\n');
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/** Pairs each attendee with their signature. Someone who signed is listed even if not named. */
export function listAttendees(
  briefing: Briefing<BriefingTextKey | 'attendees' | 'signatures'>,
): Attendee[] {
  const { attendees, signatures } = briefing.extra;
  const textHash = hashBriefingText(briefing);
  const signaturesByName = new Map(signatures.map(signature => [signature.attendee, signature]));
  return [...new Set([...attendees, ...signaturesByName.keys()])].map(name => {
    const signature = signaturesByName.get(name) ?? null;
    return {
      name,
      signature,
      isSignatureOutdated: signature !== null && signature.textHash !== textHash,
    };
  });
}

/** Returns the first attendee from `startIndex` on who has not signed the current text. */
export function findNextSignerIndex(attendees: Attendee[], startIndex: number): number | null {
  const signerIndex = attendees.findIndex(
    (attendee, index) =>
      index >= startIndex && (!attendee.signature || attendee.isSignatureOutdated),
  );
  return signerIndex === -1 ? null : signerIndex;
}
