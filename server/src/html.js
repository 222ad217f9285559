import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

const renderValue = value => {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value instanceof Markup ? value.text : escapeHtml(value ?? '');
};

/**
 * A template tag that escapes every value except nested `html` templates and
 * arrays of them. The result's `text` is the markup.
 */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
