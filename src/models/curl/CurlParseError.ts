import { truncateText } from '../text';
import type { CurlError } from './CurlCommand';

const MAX_EXCERPT_LENGTH = 40;

/** Ends parsing from any depth. `parseCurlCommand` catches it and returns `detail`. */
export class CurlParseError extends Error {
  readonly detail: CurlError;

  constructor(detail: CurlError) {
    super(detail.type);
    this.detail = detail;
  }
}

/** Cuts pasted text for use in an error or a notice. */
export function createExcerpt(text: string): string {
  const excerpt = truncateText(text, MAX_EXCERPT_LENGTH);
  return excerpt === text ? text : `${excerpt}…`;
}
