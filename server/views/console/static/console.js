// Every page works without this script. It only makes a few of them smoother.
const { document, location, addEventListener, fetch, print, setTimeout, DOMParser } = globalThis;

for (const button of document.querySelectorAll('[data-print]')) {
  button.addEventListener('click', () => print());
}

// A second click would take the place of the first, whose answer may hold a one-time password.
for (const form of document.querySelectorAll('form[method="post"]')) {
  const release = () => form.removeAttribute('aria-busy');
  addEventListener('pageshow', release);
  form.addEventListener('submit', (event) => {
    if (form.hasAttribute('aria-busy')) return event.preventDefault();
    form.setAttribute('aria-busy', 'true');
    setTimeout(release, 15_000);
  });
}

document.querySelector('[data-unsaved]')?.addEventListener('click', (event) => {
  if (event.target !== event.currentTarget) event.currentTarget.removeAttribute('data-unsaved');
});
addEventListener('beforeunload', (event) => {
  if (document.querySelector('[data-unsaved]')) event.preventDefault();
});

async function followProgress() {
  try {
    const reply = await fetch(location.href);
    const page = new DOMParser().parseFromString(await reply.text(), 'text/html');
    const progress = page.getElementById('progress');
    if (progress) document.getElementById('progress').replaceWith(progress);
    else if (reply.status < 500) return location.reload();
  } catch {
    // The server may be restarting. The next try picks the import up again.
  }
  setTimeout(followProgress, 1000);
}
if (document.getElementById('progress')) setTimeout(followProgress, 500);
