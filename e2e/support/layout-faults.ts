/** Runs in the page. Lists the text that runs off the side, is cut short, or breaks inside a word or a figure. */
export function findLayoutFaults(): string[] {
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const faults = new Set<string>();
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const holder = node.parentElement!;
    if (!node.data.trim() || !holder.checkVisibility() || holder.closest('[inert], .leaflet-container')) continue;
    const report = (fault: string) => faults.add(`${fault}: "${node.data.slice(0, 50)}"`);

    range.selectNodeContents(node);
    const text = range.getBoundingClientRect();
    for (let box: HTMLElement | null = holder; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (overflowX === 'auto' || overflowX === 'scroll') break;
      const { left, right, bottom } = box.getBoundingClientRect();
      const isClamped = box === holder && overflowY !== 'visible';
      if (isClamped && (text.bottom > bottom + 4 || text.right > right + 1)) report('cut short');
      else if (text.right > right + 9 || text.left < left - 9) report('sticks out');
      if (overflowX !== 'visible' || getComputedStyle(box).position === 'absolute') break;
    }
    // Longer runs, such as links and email addresses, have to break somewhere.
    for (const word of node.data.matchAll(/(?<![\w$,.@])[\w$,.]{2,14}(?![\w$,.@])/g)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) report(`breaks in ${word[0]}`);
    }
  }
  return [...faults];
}
