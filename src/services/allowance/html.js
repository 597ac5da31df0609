const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function toMarkupText(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(toMarkupText).join('');
  if (value === false || value === null) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except its own results, so users' text stays text.
 * Arrays are joined; false and null are omitted. The result's `text` is the HTML.
 */
export function html(literals, ...values) {
  const parts = values.map((value, index) => toMarkupText(value) + literals[index + 1]);
  return new Markup(literals[0] + parts.join(''));
}
