import { createElement as createSvgElement, type IconNode } from 'lucide';

/** Strings among `children` become text nodes, so text from a page is never parsed as markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tagName: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export function createIcon(icon: IconNode): SVGElement {
  return createSvgElement(icon, { class: 'icon', 'aria-hidden': 'true' });
}

export function createEmblem(icon: IconNode): HTMLElement {
  return createElement('span', { className: 'emblem' }, createIcon(icon));
}

export function createPrimaryButton(
  icon: IconNode,
  label: Node | string,
  onclick: () => void,
): HTMLButtonElement {
  return createElement('button', { className: 'primary-button', onclick }, createIcon(icon), label);
}
