const DIALOG_HTML = `
  <dialog aria-label="Share" style="width: 80vw; max-width: 420px; padding: 16px; border: 0;
      border-radius: 16px; font: 15px/1.4 system-ui, sans-serif">
    <pre style="margin: 0 0 16px; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere"></pre>
    <form method="dialog"><button style="width: 100%; height: 44px; font: inherit">Close</button></form>
  </dialog>`;

/** Shows `text` in a browser dialog in place of the system share sheet. Resolves when it closes. */
export function showShareDialog(text: string): Promise<void> {
  const container = document.createElement('div');
  container.innerHTML = DIALOG_HTML;
  container.querySelector('pre')?.append(text);
  document.body.append(container);

  const dialog = container.querySelector('dialog');
  dialog?.showModal();

  return new Promise((resolve) => {
    dialog?.addEventListener('close', () => {
      container.remove();
      resolve();
    });
  });
}
