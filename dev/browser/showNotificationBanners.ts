import type { AppNotification } from '../../src/services/notificationCenter';
import type { FakeNotificationCenter } from '../fakes/createFakeNotificationCenter';
import './showNotificationBanners.css';

function createTextElement(tagName: 'strong' | 'span', text: string) {
  return Object.assign(document.createElement(tagName), { textContent: text });
}

/** Shows the latest delivered notification at the top of `#phone` for a few seconds. */
export function showNotificationBanners(notificationCenter: FakeNotificationCenter) {
  const seenNotifications = new WeakSet<AppNotification>();
  let current: { notification: AppNotification; banner: HTMLElement } | undefined;

  function showBanner(notification: AppNotification) {
    const banner = document.createElement('button');
    banner.className = 'notification-banner';
    banner.append(
      createTextElement('strong', notification.title),
      createTextElement('span', notification.body),
    );
    banner.onclick = () => notificationCenter.pressNotification(notification.id);
    banner.onanimationend = () => banner.remove();
    current?.banner.remove();
    current = { notification, banner };
    document.getElementById('phone')?.append(banner);
  }

  notificationCenter.subscribeToDisplayChanges(() => {
    const displayedNotifications = notificationCenter.getDisplayedNotifications();
    if (current && !displayedNotifications.includes(current.notification)) current.banner.remove();
    for (const notification of displayedNotifications) {
      if (!seenNotifications.has(notification)) showBanner(notification);
      seenNotifications.add(notification);
    }
  });
}
