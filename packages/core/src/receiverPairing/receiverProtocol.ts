import { z } from 'zod';
import {
  formatHostAddress,
  parseHostAddress,
  parseInvitation,
  parseSessionCode,
  type HostAddress,
  type Invitation,
} from '../pairing/index.ts';
import { parseJson } from '../protocol/index.ts';

export const DEFAULT_RECEIVER_PORT = 4740;

/** The content of a receiver's QR code. `receiverCode` has the form of a session code. */
export interface ReceiverInvitation {
  address: HostAddress;
  receiverCode: string;
}

export interface PairingRequest {
  receiverCode: string;
  invitation: Invitation;
}

const pairingResultSchema = z.enum([
  'paired',
  'wrongCode',
  'tooManyAttempts',
  'hostUnreachable',
  'tableFull',
  'versionMismatch',
]);
export type PairingResult = z.infer<typeof pairingResultSchema>;

const requestSchema = z.object({ receiverCode: z.string(), invitationUrl: z.string() });
const replySchema = z.object({ result: pairingResultSchema });

export function formatReceiverUrl({ address, receiverCode }: ReceiverInvitation): string {
  return `http://${formatHostAddress(address)}/#receiverCode=${receiverCode}`;
}

export function parseReceiverUrl(url: string): ReceiverInvitation | null {
  const address = parseHostAddress(url, DEFAULT_RECEIVER_PORT);
  const receiverCode = parseSessionCode(url.split('#receiverCode=')[1] ?? '');
  return address && receiverCode ? { address, receiverCode } : null;
}

export function parsePairingRequest(text: string): PairingRequest | null {
  const request = requestSchema.safeParse(parseJson(text)).data;
  const invitation = request && parseInvitation(request.invitationUrl);
  return invitation ? { receiverCode: request.receiverCode, invitation } : null;
}

export function parsePairingReply(text: string): PairingResult | null {
  return replySchema.safeParse(parseJson(text)).data?.result ?? null;
}
