export function addBox(parent: HTMLElement, className: string): HTMLElement {
  const box = document.createElement('div');
  box.className = className;
  return parent.appendChild(box);
}

/** A button that leaves the focus where it is, so that the keyboard stays up. */
export function addButton(parent: HTMLElement, face: string, label: string = face): HTMLElement {
  const button = document.createElement('button');
  button.textContent = face;
  button.setAttribute('aria-label', label);
  button.addEventListener('mousedown', event => event.preventDefault());
  return parent.appendChild(button);
}
