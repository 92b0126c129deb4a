import { strToU8, zipSync } from 'fflate';

/** A bundle of any value, or of any text. The same content always gives the same bytes. */
export const zipOf = (content: unknown) =>
  zipSync(
    { 'content.json': strToU8(typeof content === 'string' ? content : JSON.stringify(content)) },
    { mtime: '2027-01-01T12:00:00' },
  );
