// Up to 1,000 characters, ending at a line break, else at a space, else anywhere.
const CHUNK = /.{1,1000}(?:\n|$)|.{1,1000}\s|.{1,1000}/gsu;

/** Splits `text` into chunks that concatenate to `text`. */
export const splitText = (text: string): string[] => text.match(CHUNK) ?? [];
