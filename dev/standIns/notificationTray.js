const TRAY_ID = 'notification-tray';

const STYLES = {
  tray: `position: fixed; left: 8px; right: 8px; z-index: 100000;
    top: calc(8px + env(safe-area-inset-top));
    display: grid; gap: 6px; font: 14px/1.35 Roboto, system-ui, sans-serif;`,
  card: `display: flex; align-items: flex-start; border-radius: 20px;
    background: #f4f4f6; color: #1c1c1e; box-shadow: 0 8px 28px #0005;`,
  content: `all: unset; flex: 1; min-width: 0; display: grid; gap: 2px;
    padding: 12px 0 14px 16px; cursor: pointer; overflow-wrap: anywhere;`,
  source: 'font-size: 12px; color: #55555a;',
  title: 'font-size: 15px; font-weight: 600;',
  dismiss: `all: unset; width: 44px; height: 44px; text-align: center;
    font-size: 20px; color: #55555a; cursor: pointer;`,
};

const createElement = (tagName, cssText, ...children) => {
  const element = document.createElement(tagName);
  element.style.cssText = cssText;
  element.append(...children);
  return element;
};

const getTray = () => {
  if (!document.getElementById(TRAY_ID)) {
    const tray = createElement('div', STYLES.tray);
    tray.id = TRAY_ID;
    tray.setAttribute('role', 'log');
    tray.setAttribute('aria-label', 'Notifications');
    document.body.append(tray);
  }
  return document.getElementById(TRAY_ID);
};

/** Shows a card over the page, as a phone shows a notification. */
export const showNotification = ({ title, body, time }, onPress) => {
  const content = createElement(
    'button',
    STYLES.content,
    createElement('span', STYLES.source, `Sowshelf · ${time}`),
    createElement('span', STYLES.title, title),
    createElement('span', '', body),
  );
  const dismissButton = createElement('button', STYLES.dismiss, '×');
  dismissButton.setAttribute('aria-label', 'Dismiss notification');
  const card = createElement('div', STYLES.card, content, dismissButton);
  card.addEventListener('click', () => card.remove());
  content.addEventListener('click', onPress);
  getTray().append(card);
};

export const clearNotifications = () =>
  document.getElementById(TRAY_ID)?.remove();
