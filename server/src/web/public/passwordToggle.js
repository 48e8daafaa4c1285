for (const button of document.querySelectorAll('[data-password-toggle]')) {
  const input = document.getElementById(button.getAttribute('aria-controls'));

  button.hidden = false;
  button.addEventListener('click', () => {
    const shouldReveal = input.type === 'password';
    input.type = shouldReveal ? 'text' : 'password';
    button.setAttribute('aria-pressed', String(shouldReveal));
  });
}
