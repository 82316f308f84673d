const pressListeners = new Set();
const shownNotifications = new Map();
let timers = [];

const show = async ({ id, title, body, target }) => {
  if (Notification.permission !== 'granted') return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    notification.close();
    if (target) pressListeners.forEach(listener => listener({ ...target }));
  };
  shownNotifications.set(id, notification);
};

const replaceScheduled = async reminders => {
  timers.forEach(clearTimeout);
  timers = reminders
    .filter(({ timestamp }) => timestamp > Date.now())
    .map(reminder => setTimeout(show, reminder.timestamp - Date.now(), reminder));
};

export const notifications = {
  show,
  replaceScheduled,
  dismiss: async id => shownNotifications.get(id)?.close(),
  cancelAll: async () => {
    shownNotifications.forEach(notification => notification.close());
    await replaceScheduled([]);
  },
  subscribeToPresses: listener => {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
