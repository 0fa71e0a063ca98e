import { DomUtils, parseDocument } from 'htmlparser2';

const within = (node, ...tags) =>
  DomUtils.findAll(element => tags.includes(element.name), node.children);

const valueOf = control =>
  (within(control, 'option').at(-1) ?? control).attribs.value ?? '';

/** The forms that a page posts, each with its `action` and its `fields` as they are filled in. */
export const formsOn = (page, path) =>
  within(parseDocument(page), 'form')
    .filter(form => form.attribs.method?.toLowerCase() === 'post')
    .map(form => ({
      action: form.attribs.action || path,
      fields: Object.fromEntries(
        within(form, 'input', 'select', 'textarea', 'button')
          .filter(control => control.attribs.name)
          .map(control => [control.attribs.name, valueOf(control)]),
      ),
    }));
