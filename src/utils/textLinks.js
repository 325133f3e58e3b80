import { Autolinker } from 'autolinker';

const SAFE_URL_PATTERN = /^(https?|mailto|tel):/i;

/** Splits `text` into `{ text, url }` segments. Only web addresses, email addresses and phone numbers have a `url`. */
export function splitTextLinks(text) {
  const matches = Autolinker.parse(text, {}).filter((match) => SAFE_URL_PATTERN.test(match.getAnchorHref()));
  const segments = [];
  let offset = 0;
  for (const match of matches) {
    segments.push(
      { text: text.slice(offset, match.getOffset()) },
      { text: match.getMatchedText(), url: match.getAnchorHref() },
    );
    offset = match.getOffset() + match.getMatchedText().length;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text !== '');
}
