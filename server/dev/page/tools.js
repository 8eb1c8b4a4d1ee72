const REFRESH_INTERVAL_MS = 1000;
const MAX_LIST_ITEMS = 20;
const renderedData = new Map();

async function requestJson(path, body) {
  const headers = { 'Content-Type': 'application/json' };
  const options = body && { method: 'POST', headers, body: JSON.stringify(body) };
  const response = await fetch(`/dev/${path}`, options);
  if (!response.ok) throw new Error(`/dev/${path} answered with status ${response.status}`);
  return response.json();
}

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createItem(title, detail, ...controls) {
  const text = [createElement('b', {}, title), createElement('small', {}, detail)];
  return createElement('li', {}, createElement('div', {}, ...text), ...controls);
}

function createAppLink(appUrl, label, query) {
  const href = `${appUrl}?${new URLSearchParams(query)}`;
  return createElement('a', { href, target: '_blank' }, label);
}

// Skips unchanged data, so that a refresh does not clear a text selection.
function renderChildren(id, data, createChildren) {
  const json = JSON.stringify(data);
  if (renderedData.get(id) === json) return;
  renderedData.set(id, json);
  document.getElementById(id).replaceChildren(...createChildren());
}

function createTabletItem(appUrl, tablet) {
  const otherTier = tablet.tier === 'plus' ? 'free' : 'plus';
  const onclick = () => requestJson(`tablets/${tablet.id}/tier`, { tier: otherTier });
  return createItem(
    `${tablet.recipient_name}'s tablet`,
    `${tablet.tier} · ${tablet.timezone}`,
    createElement('button', { onclick }, `Make ${otherTier}`),
    createAppLink(appUrl, 'Open tablet', { device: `tablet-${tablet.id}`, tablet: tablet.id }),
  );
}

function createAccountItem(appUrl, account) {
  const link = createAppLink(appUrl, 'Open phone', {
    device: `phone-${account.id}`,
    login: account.email,
  });
  return createItem(account.display_name, account.email, link);
}

async function refreshPage() {
  const [clock, logins, mails, pushes] = await Promise.all(
    ['clock', 'logins', 'mail', 'pushes'].map((path) => requestJson(path)),
  );
  const appUrl = clock.app_url;
  document.getElementById('time').textContent = new Date(clock.now).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'long',
  });
  renderChildren('devices', appUrl, () => [
    createAppLink(appUrl, 'Phone', { device: 'phone' }),
    createAppLink(appUrl, 'Tablet', { device: 'tablet' }),
  ]);
  renderChildren('logins', logins, () => [
    ...logins.accounts.map((account) => createAccountItem(appUrl, account)),
    ...logins.tablets.map((tablet) => createTabletItem(appUrl, tablet)),
  ]);
  renderChildren('mails', mails, () =>
    mails
      .slice(0, MAX_LIST_ITEMS)
      .map((mail) => createItem(mail.subject, `To ${mail.to}\n${mail.body.trim()}`)),
  );
  renderChildren('pushes', pushes, () =>
    pushes
      .slice(0, MAX_LIST_ITEMS)
      .map((push) => createItem(push.kind, JSON.stringify(push.payload))),
  );
}

async function pollServer() {
  const errorElement = document.getElementById('error');
  try {
    await refreshPage();
    errorElement.textContent = '';
  } catch (error) {
    errorElement.textContent = `The dev server is not answering: ${error.message}`;
  }
  setTimeout(pollServer, REFRESH_INTERVAL_MS);
}

for (const button of document.querySelectorAll('[data-advance-s]')) {
  button.onclick = () => requestJson('clock', { advance_s: Number(button.dataset.advanceS) });
}
document.getElementById('reset-clock').onclick = () => requestJson('clock', { now: new Date() });
document.getElementById('clock-form').onsubmit = (event) => {
  event.preventDefault();
  requestJson('clock', { now: new Date(new FormData(event.target).get('now')) });
};
pollServer();
