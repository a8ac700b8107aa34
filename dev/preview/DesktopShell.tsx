import React, { useState } from 'react'
import DevPanel from './DevPanel'
import type { PreviewSession } from './preview-session'

/** Runs the app in a phone-sized frame, so its window dimensions and modals match a phone's. */
const DesktopShell: React.FC = () => {
    const [session, setSession] = useState<PreviewSession>()
    return (
        <main className="desktop">
            <iframe
                title="Tallgrass"
                src={location.href}
                onLoad={event =>
                    setSession(
                        event.currentTarget.contentWindow?.previewSession,
                    )
                }
            />
            {session && <DevPanel session={session} isExpanded />}
        </main>
    )
}

export default DesktopShell
