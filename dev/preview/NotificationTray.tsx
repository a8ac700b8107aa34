import './notification-tray.css'

import React, { useSyncExternalStore } from 'react'
import type { SimulatedPhone } from '../stand-ins/simulated-phone'

const MAX_VISIBLE_COUNT = 3

interface NotificationTrayProps {
    phone: SimulatedPhone
}

/** Stands in for the notification banners of the OS. */
const NotificationTray: React.FC<NotificationTrayProps> = ({ phone }) => {
    const notifications = useSyncExternalStore(
        phone.subscribe,
        () => phone.state.notifications,
    )
    if (notifications.length === 0) return null
    return (
        <section className="notification-tray" aria-label="Notifications">
            {notifications
                .slice(0, MAX_VISIBLE_COUNT)
                .map(({ alert, title, body }) => (
                    <div key={alert.id}>
                        <button
                            type="button"
                            onClick={() => phone.emitAlert(alert)}>
                            <strong>{title}</strong> {body}
                        </button>
                        <button
                            type="button"
                            aria-label="Dismiss"
                            onClick={() => phone.dismissNotification(alert)}>
                            ×
                        </button>
                    </div>
                ))}
        </section>
    )
}

export default NotificationTray
