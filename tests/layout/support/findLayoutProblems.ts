/** Runs in the page. Lists text that is clipped, broken inside a word, or over other text. */
export function findTextProblems() {
  const TOLERANCE_PX = 1;
  const isPainted = (element) => getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';

  function listLineBoxes(node, start = 0, end = node.data.trimEnd().length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    // Glyphs fill about the middle two thirds of a line box.
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 6,
        bottom: bottom - height / 6,
      }));
  }

  function isOutsideContainer(element, box) {
    let isFixedX = getComputedStyle(element).textOverflow !== 'ellipsis';
    let isFixedY = isFixedX;
    for (let container = element; container; container = container.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(container);
      isFixedX &&= overflowX !== 'auto';
      isFixedY &&= overflowY !== 'auto';
      if (overflowX === 'visible' && !isPainted(container)) continue;
      const { left, right, top, bottom } = container.getBoundingClientRect();
      if (isFixedX && Math.max(left - box.left, box.right - right) > TOLERANCE_PX) return true;
      if (isFixedY && Math.max(top - box.top, box.bottom - bottom) > TOLERANCE_PX) return true;
    }
    return false;
  }

  /** Text under a dialog, menu or bar is covered, which is not an overlap. */
  function areOverlapping(first, second) {
    const left = Math.max(first.box.left, second.box.left);
    const right = Math.min(first.box.right, second.box.right);
    const top = Math.max(first.box.top, second.box.top);
    const bottom = Math.min(first.box.bottom, second.box.bottom);
    if (Math.min(right - left, bottom - top) <= TOLERANCE_PX) return false;
    const stack = document.elementsFromPoint((left + right) / 2, (top + bottom) / 2);
    const uncoveredElements = stack.slice(0, stack.findIndex(isPainted));
    return [first, second].every(({ element }) => uncoveredElements.includes(element));
  }

  const problems = [];
  const words = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const isHidden = element.parentElement.closest('[aria-hidden="true"]') !== null;
    if (isHidden || !element.checkVisibility({ opacityProperty: true })) continue;
    for (const { 0: text, index } of node.data.matchAll(/[^\s/–-]+/g)) {
      const [box, nextLineBox] = listLineBoxes(node, index, index + text.length);
      if (nextLineBox?.top > box?.bottom) problems.push(`"${text}" breaks across lines`);
      // The closed drawer is left of the screen.
      if (box?.right > 0) words.push({ text, element, box });
    }
  }
  for (const [index, word] of words.entries()) {
    if (isOutsideContainer(word.element, word.box)) problems.push(`"${word.text}" is clipped`);
    const otherWord = words.slice(index + 1).find((other) => areOverlapping(word, other));
    if (otherWord) problems.push(`"${word.text}" overlaps "${otherWord.text}"`);
  }
  return problems;
}

/** Runs in the page. Lists colors and fonts that are not in the theme, and small controls. */
export function findStyleProblems({ hexColors, fonts, minTouchSize }) {
  const CONTROLS = ['button', 'radio', 'tab', 'switch', 'combobox', 'menuitem'];
  const { style: colorParser } = document.createElement('div');
  const colors = [...hexColors, '#00000000'].map((hexColor) => {
    colorParser.color = hexColor;
    return colorParser.color;
  });

  const problems = new Set();
  // Each theme swatch is drawn in its own palette.
  for (const element of document.querySelectorAll('body *:not([aria-label="Theme"] *)')) {
    const { width, height } = element.getBoundingClientRect();
    if (width * height === 0 || !element.checkVisibility({ opacityProperty: true })) continue;
    const style = getComputedStyle(element);
    const name = element.ariaLabel ?? element.textContent.slice(0, 30);
    const hasText =
      element.matches('input, textarea') ||
      [...element.childNodes].some((node) => node.data?.trim());

    const usedColors = [
      style.backgroundColor,
      hasText && style.color,
      style.borderTopWidth !== '0px' && style.borderTopColor,
      ...(element.matches('path, circle, rect') ? [style.fill, style.stroke] : []),
    ].filter((color) => color && color !== 'none');
    for (const color of usedColors) {
      if (!colors.includes(color)) problems.add(`"${name}" uses the color ${color}`);
    }
    if (hasText && !fonts.includes(style.fontFamily)) {
      problems.add(`"${name}" uses the font ${style.fontFamily}`);
    }
    // Seven days of the minimum width do not fit the narrowest phone.
    const isCalendarDay = /day \d+ \w+, \d+ session/.test(name);
    const touchSize = isCalendarDay ? height : Math.min(width, height);
    if (CONTROLS.includes(element.role) && Math.round(touchSize) < minTouchSize) {
      problems.add(`"${name}" measures ${Math.round(width)} × ${Math.round(height)}`);
    }
  }
  return [...problems];
}
