import * as z from 'zod';

import { line } from '../fields';
import { withoutInvisible } from '../text';

const MAX_LENGTH = 500;

/** A colon before a port number ends a host, not a scheme. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;

/** Refuses a user name before an @, with which a link could pose as another site. */
const PLAIN_WEB_ADDRESS = /^https?:\/\/[^\s/?#@\\]+\.[^\s/?#@\\]+([/?#]\S*)?$/i;

function withScheme(text: string): string {
  return text === '' || SCHEME.test(text) ? text : `https://${text}`;
}

function isWebAddress(text: string): boolean {
  return PLAIN_WEB_ADDRESS.test(text) && z.url().safeParse(text).success;
}

/** An http or https link, or nothing. People type `example.ch`, and mean `https://example.ch`. */
export const websiteUrl = line(MAX_LENGTH)
  .overwrite(withoutInvisible)
  .overwrite(withScheme)
  .refine((text) => text === '' || isWebAddress(text), 'websiteInvalid');
