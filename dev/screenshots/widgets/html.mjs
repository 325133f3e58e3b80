const UNITLESS_PROPERTIES = ['flex-grow', 'flex-shrink', 'font-weight'];

/** Returns a div. `style` has CSS property names; numbers are pixels, and undefined values are omitted. */
export function renderBox(style, innerHtml = '', attributes = '') {
  const declarations = Object.entries(style)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `${name}:${value}${typeof value === 'number' && !UNITLESS_PROPERTIES.includes(name) ? 'px' : ''}`,
    );
  return `<div style="box-sizing:border-box;${declarations.join(';')}" ${attributes}>${innerHtml}</div>`;
}

/** Replaces the page's content, and shrinks each `data-fit` text until it fits, as both platforms do. */
export function showHtml(page, html) {
  return page.evaluate(async (bodyHtml) => {
    // The preview registers Inter under this name.
    document.body.style.fontFamily = '"Segoe UI", sans-serif';
    await Promise.all([...document.fonts].map((fontFace) => fontFace.load()));
    document.body.innerHTML = bodyHtml;
    for (const element of document.querySelectorAll('[data-fit]')) {
      let fontSize = parseFloat(getComputedStyle(element).fontSize);
      while (
        fontSize > 1 &&
        (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight)
      ) {
        fontSize -= 0.5;
        element.style.fontSize = `${fontSize}px`;
      }
    }
  }, html);
}
