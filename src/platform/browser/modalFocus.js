const FOCUSABLE_SELECTOR = 'button:enabled, input:enabled, textarea:enabled, [tabindex="0"]';

const openModals = [];

function wrapFocus(event, view) {
  const controls = [...view.querySelectorAll(FOCUSABLE_SELECTOR)];
  if (event.shiftKey) controls.reverse();
  const focused = document.activeElement;
  if (focused === controls.at(-1) || focused === view || !view.contains(focused)) {
    event.preventDefault();
    controls[0]?.focus();
  }
}

function handleKeyDown(event) {
  const modal = openModals.findLast(({ isActive }) => isActive());
  if (event.key === 'Escape') modal?.onClose();
  if (event.key === 'Tab' && modal) wrapFocus(event, modal.view);
}

/** Keeps Tab inside `modal.view` and closes it on Escape, until the returned function is called. */
export function holdModal(modal) {
  const opener = document.activeElement;
  openModals.push(modal);
  // The capture phase is needed because react-native-web's TextInput stops key events.
  document.addEventListener('keydown', handleKeyDown, true);
  if (!modal.view.contains(opener)) {
    modal.view.tabIndex = -1;
    modal.view.style.outline = 'none';
    modal.view.focus({ preventScroll: true });
  }

  return () => {
    openModals.splice(openModals.indexOf(modal), 1);
    opener?.focus({ preventScroll: true });
  };
}
