import type {
  Credentials,
  DeletionRequest,
  PasswordChange,
  SignedIn,
  Tokens,
} from '@runut/domain/account/account';
import type { LabelRequest } from '@runut/domain/label/label';
import type { PhotoStamp, StoredPhoto } from '@runut/domain/photo/photo';
import type { LabelRun } from '@runut/domain/shipment/shipment';
import type { FeedPage, FeedRecords } from '@runut/domain/sync/feed';
import type { EvidenceApi } from './evidence-api';

export type EditableKind = 'orchards' | 'packingHouses' | 'lots' | 'shipments';
export type WritableKind = EditableKind | 'photos';

/** One queued write. Creating a photo announces it; its bytes go by `uploadPhoto`. */
export interface Write {
  kind: WritableKind;
  action: 'create' | 'edit' | 'delete' | 'submit' | 'decide';
  recordId: string;
  body: Record<string, unknown>;
  idempotencyKey: string;
}

interface PhotoFile {
  id: string;
  lotId: string;
  stamp: PhotoStamp;
  part: Blob;
}

export type PhotoSize = 'thumbnail' | 'full';

/** The server. Every call fails with an `ApiError`. */
export interface Api extends EvidenceApi {
  ping(): Promise<void>;
  signIn(credentials: Credentials): Promise<SignedIn>;
  signOut(refreshToken: string): Promise<void>;
  changePassword(change: PasswordChange): Promise<SignedIn>;
  /** Gives the record as the server now has it, or nothing after a delete. */
  push(write: Write): Promise<FeedRecords[WritableKind] | undefined>;
  pull(cursor?: string, limit?: number): Promise<FeedPage>;
  read<Kind extends EditableKind>(kind: Kind, id: string): Promise<FeedRecords[Kind]>;
  uploadPhoto(photo: PhotoFile): Promise<StoredPhoto>;
  downloadPhoto(id: string, size: PhotoSize): Promise<Uint8Array>;
  issueLabels(request: LabelRequest): Promise<LabelRun>;
  requestDeletion(): Promise<DeletionRequest>;
  listDeletionRequests(): Promise<DeletionRequest[]>;
}

/** Holds one sign-in's tokens. */
export interface TokenKeeper {
  current(): Tokens;
  replace(tokens: Tokens): Promise<void>;
  /** The server refused the refresh token. */
  expire(): void;
}
