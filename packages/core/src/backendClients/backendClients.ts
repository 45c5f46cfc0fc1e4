import { UserFacingError } from '../errors/index.ts';
import type { GameSystemId } from '../gameSystems/index.ts';
import type { Unsubscribe } from '../services/index.ts';

export interface AuthSession {
  accountId: string;
  email: string;
  sessionToken: string;
}

export interface AuthClient {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<AuthSession>;
  getSession(): Promise<AuthSession | null>;
  onSessionChange(listener: (authSession: AuthSession | null) => void): Unsubscribe;
  signOut(): Promise<void>;
}

export interface AiRequest {
  mode: 'rules';
  system: GameSystemId;
  prompt: string;
}

export interface AiResponse {
  answer: string;
  tokenBalance: number;
}

export interface AiClient {
  getTokenBalance(): Promise<number>;
  sendRequest(request: AiRequest): Promise<AiResponse>;
}

export interface EntitlementClient {
  /** Resolves to false if the user cancels. */
  purchaseUnlock(): Promise<boolean>;
  /** Resolves to false if the user has no earlier purchase. */
  restoreUnlock(): Promise<boolean>;
}

export interface BackendClients {
  authClient: AuthClient;
  aiClient: AiClient;
  entitlementClient: EntitlementClient;
}

const BACKEND_ERROR_MESSAGES = {
  unreachable: 'Tableside can’t reach its server. Check your connection and try again.',
  signedOut: 'Sign in to use the assistant.',
  wrongCode: 'That code is wrong or has expired.',
  outOfTokens: 'You are out of tokens.',
};

export type BackendErrorCode = keyof typeof BACKEND_ERROR_MESSAGES;

export class BackendError extends UserFacingError {
  override readonly name = 'BackendError';
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode) {
    super(BACKEND_ERROR_MESSAGES[code]);
    this.code = code;
  }
}
