const controls = document.querySelector('#controls');
let renderedHtml = '';

async function refreshControls() {
  const html = await (await fetch('/controls')).text();
  // Replacing unchanged markup would drop a text selection or a click in progress.
  if (html !== renderedHtml) controls.innerHTML = renderedHtml = html;
}

controls.addEventListener('click', ({ target }) => {
  const { method, argument } = target.dataset;
  if (target.matches('a')) controls.classList.remove('open');
  if (!method) return;
  fetch(`/rpc/${method}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: `[${argument}]`,
  });
});

document
  .querySelector('#toggle')
  .addEventListener('click', () => controls.classList.toggle('open'));
new WebSocket(`ws://${location.host}`).addEventListener('message', refreshControls);
