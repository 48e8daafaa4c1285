const CONFIRMATION_DURATION_MS = 2000;

// navigator.clipboard does not exist on plain HTTP, where the buttons stay hidden.
if (navigator.clipboard) {
  for (const button of document.querySelectorAll('[data-copy-text]')) {
    const label = button.querySelector('span');

    button.hidden = false;
    button.addEventListener('click', async () => {
      await navigator.clipboard.writeText(button.dataset.copyText);
      label.textContent = 'Copied';
      setTimeout(() => {
        label.textContent = 'Copy';
      }, CONFIRMATION_DURATION_MS);
    });
  }
}
