export const getElement = <Element extends HTMLElement>(id: string): Element => {
    const element = document.querySelector<Element>(`#${id}`);
    if (!element) throw new Error(`index.html has no element with id "${id}"`);
    return element;
};

/** Strings in `children` become text nodes, never markup. */
export const createElement = <Tag extends keyof HTMLElementTagNameMap>(
    tag: Tag,
    properties: Partial<HTMLElementTagNameMap[Tag]>,
    ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] => {
    const element = Object.assign(document.createElement(tag), properties);
    element.append(...children);
    return element;
};

/** Hides the element while `text` is empty. */
export const setText = (id: string, text: string): void => {
    Object.assign(getElement(id), { textContent: text, hidden: text === '' });
};

const COPY_CONFIRMATION_MS = 1500;

export const createCopyButton = (label: string, value: string): HTMLButtonElement => {
    const caption = createElement('span', {}, label);
    const copyValue = async (): Promise<void> => {
        await navigator.clipboard.writeText(value);
        caption.textContent = 'Copied';
        setTimeout(() => (caption.textContent = label), COPY_CONFIRMATION_MS);
    };
    return createElement(
        'button',
        { type: 'button', className: 'copy', onclick: copyValue },
        createElement('strong', {}, value),
        caption,
    );
};
