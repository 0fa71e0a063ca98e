import { toStorable } from '@lotlight/domain/fields';
import { LIMITS } from '@lotlight/domain/limits';

/** Some models think aloud first; a template may open the tag, or a cap cut it. */
const REASONING = /^.*<\/think(?:ing)?>|<think(?:ing)?>.*$/gis;
const MARKDOWN = /^ *(?:#+|[-*•]) +|[*`]+/gm;
const SENTENCE_END = /[.!?]["”’)]?$/;
const ABBREVIATION = /^\(?(?:approx|incl|e\.g|i\.e|vs|no|cu|in|ft|lb)\.$/i;

/** A model's answer as a description, or nothing if it holds no usable text. */
export function listingText(answer: string): string {
  const text = toStorable(answer)
    .replace(REASONING, '')
    .replace(MARKDOWN, '')
    .trim()
    .replace(/^"([^"]*)"$/, '$1');
  const words = [...text.matchAll(/\S+/g)];
  if (
    words.length <= LIMITS.generatedWords &&
    text.length < LIMITS.description
  ) {
    if (!/\p{L}/u.test(text)) {
      return '';
    }
    if (SENTENCE_END.test(text)) {
      return text;
    }
  }
  const allowed = words
    .slice(0, LIMITS.generatedWords)
    .filter(word => word.index + word[0].length < LIMITS.description);
  const lastStop = allowed.findLast(
    ([word]) => SENTENCE_END.test(word) && !ABBREVIATION.test(word),
  );
  const last = lastStop ?? allowed.at(-1);
  if (!last) {
    return '';
  }
  const ending = lastStop ? last[0] : last[0].replace(/[.,;:]?$/, '.');
  return text.slice(0, last.index) + ending;
}
