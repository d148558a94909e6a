/* global document, location */

// The server keeps only a hash of the code, so the page takes it from its own address.
const code = location.hash.slice(1);

async function openPortal() {
  const response = await fetch('portal', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ code }),
  });
  const { url } = await response.json();
  if (!url) throw new Error('The server gave no page to open.');
  location.assign(url);
}

function showProblem() {
  document.getElementById('problem').textContent = 'Store unavailable, try again';
}

document.getElementById('code').textContent = code.replace(/.{4}(?=.)/g, '$&-');
document.getElementById('purchase').hidden = !/^[0-9A-Z]+$/.test(code);
document.getElementById('manage').onclick = () => openPortal().catch(showProblem);
