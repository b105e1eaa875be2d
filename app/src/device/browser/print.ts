const PAGE_RULES = /@page[^{]*\{[^}]*\}/g;

/**
 * Printing a frame gives a blank sheet or the whole app on iOS. So the document joins this page, in
 * a shadow root that keeps its styles apart, and `page.css` prints nothing else while it is there.
 */
export async function print(html: string): Promise<void> {
  const source = new DOMParser().parseFromString(html, 'text/html');
  const styles = [...source.querySelectorAll('style')];
  const printout = Object.assign(document.createElement('div'), {
    id: 'printout',
    lang: source.documentElement.lang,
  });
  // These count only outside a shadow root.
  const pageRules = Object.assign(document.createElement('style'), {
    textContent: styles.flatMap((style) => style.textContent.match(PAGE_RULES) ?? []).join('\n'),
  });
  printout.append(pageRules);
  printout.attachShadow({ mode: 'open' }).append(...styles, source.body);
  document.getElementById(printout.id)?.remove();
  document.body.append(printout);

  // It names the file, for someone who prints to one.
  const screenTitle = document.title;
  document.title = source.title;

  // Not on `afterprint`: iOS lays the page out again later, each time that a printer is picked.
  const back = new AbortController();
  for (const event of ['pointerdown', 'keydown'])
    document.addEventListener(
      event,
      () => {
        back.abort();
        printout.remove();
        if (document.title === source.title) document.title = screenTitle;
      },
      { capture: true, signal: back.signal },
    );
  window.print();
}
