import type { Certificate } from 'lanterm-engine/client/Engine';

/** What a server said. Every text in it is safe to show, and at most 512 characters long. */
export interface Banner {
  /** One line to keep: the Server header, else the status line, else the first bytes. */
  text: string;
  /** The first bytes, with their line breaks. */
  response: string;
  server?: string;
  /** Shown, not trusted. */
  certificate?: Certificate;
}

export type BannerResult =
  { status: 'read'; banner: Banner } | { status: 'silent' | 'closed' | 'filtered' | 'tlsFailed' };
