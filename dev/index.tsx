import '@fontsource/roboto/latin-400.css'
import '@fontsource/roboto/latin-500.css'
import '@fontsource/roboto/latin-700.css'
import './preview/preview.css'

import App from '../App'
import DesktopShell from './preview/DesktopShell'
import DevPanel from './preview/DevPanel'
import React from 'react'
import { createPreviewSession } from './preview/preview-session'
import { createRoot } from 'react-dom/client'

const MAX_PHONE_WIDTH = 700

const isFramed = window.parent !== window
const root = createRoot(document.getElementById('root')!)

if (!isFramed && window.innerWidth > MAX_PHONE_WIDTH) {
    root.render(<DesktopShell />)
} else {
    const session = createPreviewSession(new URLSearchParams(location.search))
    window.previewSession = session
    root.render(
        <>
            <App dependencies={session.dependencies} />
            {!isFramed && <DevPanel session={session} />}
        </>,
    )
}
